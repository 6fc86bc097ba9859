import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {useTheme} from '../../../theme/ThemeProvider';
import {PAPER_COLORS} from '../../../theme/tokens';

const ASPECT_RATIO = 1.5;

/** A marked page inside a viewfinder, and the clean question that comes out of it. */
export function ScanIllustration({height}: {height: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height * ASPECT_RATIO} height={height} viewBox="0 0 270 180">
        <Circle cx={135} cy={90} r={88} fill={colors.primaryContainer} />
        <G transform="rotate(-6 96 90)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Rect x={44} y={22} width={104} height={136} rx={8} {...PAGE_PROPS} />
          <Path
            d="M58 40H132M58 52H110M58 76H132M58 88H118M58 100H84M58 126H132M58 138H102"
            stroke={PAPER_COLORS.primaryMuted}
            strokeWidth={5}
          />
          <Path
            d="M92 104c4-9 7-9 7-2s4 4 7-2 5-3 6 2M121 95l11 11M132 95l-11 11"
            stroke={PAPER_COLORS.error}
            strokeWidth={2.5}
          />
          <Path
            d="M34 76V64H46M146 64H158V76M158 102V114H146M46 114H34V102"
            stroke={colors.primary}
            strokeWidth={4}
          />
        </G>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Rect x={150} y={108} width={104} height={52} rx={8} {...PAGE_PROPS} />
          <Path
            d="M164 122H228M164 134H220M164 146H190"
            stroke={PAPER_COLORS.text}
            strokeWidth={4}
          />
          <Path
            d="M174 68c18 0 28 10 28 28M195 90l7 8 7-8"
            stroke={colors.primary}
            strokeWidth={3}
          />
          <Circle cx={250} cy={110} r={13} fill={colors.success} />
          <Path d="M244 110l4 5 8-9" stroke={colors.card} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

const PAGE_PROPS = {fill: PAPER_COLORS.card, stroke: PAPER_COLORS.primaryMuted, strokeWidth: 1.5};
