import type {ReactElement} from 'react';
import {ScrollView, type ScrollViewProps, type ViewStyle} from 'react-native';

import {SPACING} from '../theme/tokens';
import {FLOATING_BUTTON_CLEARANCE} from './FloatingButton';
import {useBottomInset} from './useBottomInset';

/** What lies at the bottom edge of a screen's scrolling content. */
export type BottomEdge = 'screen' | 'footer' | 'floatingButton';

/** Returns the `contentContainerStyle` of a screen's list: gutters, card gap and bottom clearance. */
export function useContentStyle(bottomEdge: BottomEdge = 'screen'): ViewStyle {
  const bottomInset = useBottomInset();
  const paddingBottom = {
    screen: bottomInset + SPACING.lg,
    footer: SPACING.lg,
    floatingButton: bottomInset + FLOATING_BUTTON_CLEARANCE,
  }[bottomEdge];
  return {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom};
}

interface ScrollBodyProps extends ScrollViewProps {
  bottomEdge?: BottomEdge;
}

export function ScrollBody({
  bottomEdge,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactElement {
  const contentStyle = useContentStyle(bottomEdge);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
    />
  );
}
