import {create} from 'zustand';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface ToastMessage {
  id: number;
  message: string;
  action?: ToastAction;
}

interface ToastState {
  toasts: ToastMessage[];
  /** Height of the focused screen's footer, which toasts must not cover. */
  footerHeight: number;
}

export const useToastStore = create<ToastState>(() => ({toasts: [], footerHeight: 0}));

let lastToastId = 0;

export function showToast(message: string, action?: ToastAction): void {
  const toast = {id: ++lastToastId, message, action};
  useToastStore.setState(({toasts}) => ({
    toasts: [...toasts.filter(other => other.message !== message), toast],
  }));
}

export function dismissToast(id: number): void {
  useToastStore.setState(({toasts}) => ({toasts: toasts.filter(toast => toast.id !== id)}));
}

export function setFooterHeight(footerHeight: number): void {
  useToastStore.setState({footerHeight});
}
