import {MaterialIcons, type MaterialIconsIconName} from '@react-native-vector-icons/material-icons';
import type {ReactElement} from 'react';

import {useTheme} from '../theme/ThemeProvider';
import type {ColorName} from '../theme/tokens';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds an icon carries the accessible name. */
export function Icon({name, size = 24, color = 'text'}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
