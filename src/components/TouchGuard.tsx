import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Absorbs touches on its parent for a moment after it mounts. A new screen, sheet or step puts a
 * button where the last one was, which the second tap of a double tap would otherwise press.
 */
export function TouchGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
