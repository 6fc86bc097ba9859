import {MaterialIcons} from '@react-native-vector-icons/material-icons';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SUBJECT_COLORS, SUBJECT_ICONS} from '../theme/subjectStyles';
import {useTheme} from '../theme/ThemeProvider';
import {RADIUS} from '../theme/tokens';
import type {Subject} from '../types/entities';
import type {IconName} from './Icon';

const TINT_ALPHA_HEX = '22';

interface SubjectIconProps {
  subject: Pick<Subject, 'colorKey' | 'iconKey'>;
  /** Replaces the subject's own icon, as on a note's card. */
  icon?: IconName;
}

export function SubjectIcon({subject, icon}: SubjectIconProps): ReactElement {
  const color = SUBJECT_COLORS[subject.colorKey][useTheme().scheme];
  return (
    <View aria-hidden style={[styles.tile, {backgroundColor: color + TINT_ALPHA_HEX}]}>
      <MaterialIcons name={icon ?? SUBJECT_ICONS[subject.iconKey]} size={24} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
