import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createStyleHook} from '../../theme/createStyleHook';
import {SPACING} from '../../theme/tokens';

const STEPS = ['Crop', 'Clean', 'Answer'] as const;

export function StepIndicator({step}: {step: (typeof STEPS)[number]}): ReactElement {
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      style={styles.row}
    >
      {STEPS.map((name, index) => (
        <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
    marginHorizontal: SPACING.lg,
  },
  segment: {flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.border},
  reached: {backgroundColor: colors.primary},
}));
