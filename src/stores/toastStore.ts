import {create} from 'zustand';

interface ToastMessage {
  id: number;
  message: string;
}

interface ToastState {
  toast: ToastMessage | null;
  /** Height of the focused screen's footer, which toasts must not cover. */
  footerHeight: number;
}

export const useToastStore = create<ToastState>(() => ({toast: null, footerHeight: 0}));

let lastToastId = 0;

/** Shows `message` in place of the previous one. */
export function showToast(message: string): void {
  useToastStore.setState({toast: {id: ++lastToastId, message}});
}

export function dismissToast(): void {
  useToastStore.setState({toast: null});
}

export function setFooterHeight(footerHeight: number): void {
  useToastStore.setState({footerHeight});
}
