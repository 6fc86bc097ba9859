import {createContext, useContext, useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue, withTiming, type SharedValue} from 'react-native-reanimated';

import {
  closeOverlay,
  removeAllOverlays,
  removeOverlay,
  useOverlayStore,
  type Overlay,
} from '../../stores/overlayStore';
import {MOTION_DURATION_MS} from '../../theme/tokens';
import {TouchGuard} from '../TouchGuard';

interface OverlayControls {
  isOpen: boolean;
  /** 0 when hidden, 1 when fully shown. */
  progress: SharedValue<number>;
  close(): void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

export function useOverlay(): OverlayControls {
  const controls = useContext(OverlayContext);
  if (controls === null) {
    throw new Error('useOverlay requires an element that was passed to openOverlay.');
  }
  return controls;
}

/**
 * Draws sheets and dialogs above `children`. They are plain views rather than native modals,
 * because iOS cannot present one modal while another closes, and a modal would cover the toasts.
 */
export function OverlayHost({children}: {children: ReactNode}): ReactElement {
  const overlays = useOverlayStore(state => state.overlays);
  const topOverlay = overlays.filter(overlay => overlay.isOpen).at(-1);

  // An overlay whose error unmounted the app would otherwise fail again on each retry.
  useEffect(() => removeAllOverlays, []);

  return (
    <>
      <View aria-hidden={topOverlay !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {overlays.map(overlay => (
        <OverlayLayer key={overlay.id} overlay={overlay} isTop={overlay === topOverlay} />
      ))}
    </>
  );
}

function OverlayLayer({overlay, isTop}: {overlay: Overlay; isTop: boolean}): ReactElement {
  const {id, isOpen, element} = overlay;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, {duration: MOTION_DURATION_MS}));
    if (isOpen) {
      return undefined;
    }
    const timer = setTimeout(() => removeOverlay(id), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, isOpen, progress]);

  // A closing overlay still absorbs touches, so a double tap reaches neither it nor the screen.
  return (
    <View
      aria-hidden={!isTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, {pointerEvents: isOpen ? 'auto' : 'box-only'}]}
    >
      <OverlayContext value={{isOpen, progress, close: () => closeOverlay(id)}}>
        {element}
      </OverlayContext>
      <TouchGuard />
    </View>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
