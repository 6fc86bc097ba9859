import type {ReactElement} from 'react';
import {create} from 'zustand';

export interface Overlay {
  id: number;
  element: ReactElement;
  /** False while the overlay animates out. */
  isOpen: boolean;
}

interface OverlayState {
  overlays: Overlay[];
}

export const useOverlayStore = create<OverlayState>(() => ({overlays: []}));

let lastOverlayId = 0;

/** Shows `element`, which renders a `Sheet` or a `Dialog`, above every screen. Returns its id. */
export function openOverlay(element: ReactElement): number {
  const overlay = {id: ++lastOverlayId, element, isOpen: true};
  useOverlayStore.setState(({overlays}) => ({overlays: [...overlays, overlay]}));
  return overlay.id;
}

export function closeOverlay(id: number): void {
  useOverlayStore.setState(({overlays}) => ({
    overlays: overlays.map(overlay => (overlay.id === id ? {...overlay, isOpen: false} : overlay)),
  }));
}

export function removeOverlay(id: number): void {
  useOverlayStore.setState(({overlays}) => ({
    overlays: overlays.filter(overlay => overlay.id !== id),
  }));
}

export function removeAllOverlays(): void {
  useOverlayStore.setState({overlays: []});
}
