import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../theme/ThemeProvider';

/** A leaf with its midrib cut out, in a 24 × 24 box. The launcher icons use the same path. */
const LEAF_PATH =
  'M21 3C21 14.5 17.5 21 10.5 21C8.9 21 7.4 20.5 6.2 19.7C8.3 15.6 11.2 12.2 15 9.3C10.6 11.3 7.2 14.3 4.6 18.2C3.6 16.9 3 15.3 3 13.5C3 6.5 9.5 3 21 3Z';

export function LeafLogo({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={LEAF_PATH} fill={colors.primary} />
    </Svg>
  );
}
