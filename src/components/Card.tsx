import {Card as RneuiCard} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {SPACING} from '../theme/tokens';

interface CardProps {
  children: ReactNode;
  padding?: number;
  /** The space between children. */
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function Card({children, padding = SPACING.lg, gap, style}: CardProps): ReactElement {
  // An undefined `containerStyle` would replace the theme's style instead of merging with it.
  return (
    <RneuiCard containerStyle={[style]} wrapperStyle={{padding, gap}}>
      {children}
    </RneuiCard>
  );
}
