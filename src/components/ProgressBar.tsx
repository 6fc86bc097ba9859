import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  label: string;
  /** A color value; the default is the primary color. */
  color?: string;
}

export function ProgressBar({fraction, label, color}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          {width: `${fraction * 100}%`},
          color !== undefined && {backgroundColor: color},
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border},
  fill: {height: 6, borderRadius: 3, backgroundColor: colors.primary},
}));
