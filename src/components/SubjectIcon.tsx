import {MaterialIcons} from '@react-native-vector-icons/material-icons';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SUBJECT_COLORS, SUBJECT_ICONS} from '../theme/subjectStyles';
import {useTheme} from '../theme/ThemeProvider';
import {RADIUS} from '../theme/tokens';
import type {Subject} from '../types/entities';
import type {IconName} from './Icon';

const TINT_ALPHA_HEX = '22';
const DEFAULT_SIZE = 44;

interface SubjectIconProps {
  subject: Pick<Subject, 'colorKey' | 'iconKey'>;
  /** Replaces the subject's own icon, as on a note's card. */
  icon?: IconName;
  size?: number;
}

export function SubjectIcon({subject, icon, size = DEFAULT_SIZE}: SubjectIconProps): ReactElement {
  const color = SUBJECT_COLORS[subject.colorKey][useTheme().scheme];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: (RADIUS.button * size) / DEFAULT_SIZE,
    backgroundColor: color + TINT_ALPHA_HEX,
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <MaterialIcons
        name={icon ?? SUBJECT_ICONS[subject.iconKey]}
        size={Math.max(16, size - 20)}
        color={color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
