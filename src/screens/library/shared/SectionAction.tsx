import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/tokens';

const LINE_HEIGHT = 20;
const VERTICAL_PADDING = (TOUCH_TARGET_SIZE - LINE_HEIGHT) / 2;

interface SectionActionProps {
  icon: IconName;
  title: string;
  /** The accessible name. */
  label: string;
  onPress(): void;
}

/** A text button in a `SectionTitle`. Its touch target extends into the gaps around that row. */
export function SectionAction({icon, title, label, onPress}: SectionActionProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="primary" />
      <Text variant="section" color="primary" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -VERTICAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    paddingLeft: SPACING.md,
    paddingRight: 2,
  },
});
