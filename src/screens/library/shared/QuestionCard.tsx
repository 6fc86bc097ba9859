import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {QuestionThumbnail} from '../../../components/QuestionThumbnail';
import {Touchable, type TouchableProps} from '../../../components/Touchable';
import {createStyleHook} from '../../../theme/createStyleHook';
import {RADIUS, SPACING} from '../../../theme/tokens';

interface QuestionCardProps extends Omit<TouchableProps, 'children'> {
  thumbnailUri: string;
  isHighlighted?: boolean;
  /** The row below the thumbnail. */
  children: ReactNode;
}

export function QuestionCard({
  thumbnailUri,
  isHighlighted = false,
  children,
  ...touchableProps
}: QuestionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps}>
      <Card padding={0}>
        <QuestionThumbnail uri={thumbnailUri} />
        <View style={styles.footer}>{children}</View>
      </Card>
      {isHighlighted && <View style={styles.highlight} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
}));
