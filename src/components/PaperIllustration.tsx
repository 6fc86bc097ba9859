import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {useTheme} from '../theme/ThemeProvider';
import {PAPER_COLORS} from '../theme/tokens';
import {Icon, type IconName} from './Icon';

const VIEW_BOX_SIZE = 180;
const BADGE_FRACTION = 0.27;

export interface PaperIllustrationProps {
  icon: IconName;
  tone?: 'primary' | 'success' | 'error';
  size: number;
}

/** A marked exam paper, with a round badge whose icon tells the states apart. */
export function PaperIllustration({
  icon,
  tone = 'primary',
  size,
}: PaperIllustrationProps): ReactElement {
  const {colors} = useTheme();
  const badgeSize = size * BADGE_FRACTION;
  return (
    <View aria-hidden style={{width: size, height: size}}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        <Circle cx={90} cy={90} r={88} fill={colors[`${tone}Container`]} />
        <Rect
          x={32}
          y={30}
          width={96}
          height={122}
          rx={10}
          fill={tone === 'primary' ? colors.primaryMuted : colors[tone]}
          opacity={tone === 'primary' ? 1 : 0.25}
          transform="rotate(-9 80 91)"
        />
        <Rect x={44} y={24} width={100} height={126} rx={10} fill={PAPER_COLORS.card} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M60 48H128M60 64H108M82 94H126M82 120H112"
            stroke={PAPER_COLORS.primaryMuted}
            strokeWidth={6}
          />
          <Path d="M59 88L71 100M71 88L59 100" stroke={PAPER_COLORS.error} strokeWidth={3.5} />
          <Path d="M58 120L63 126L72 113" stroke={PAPER_COLORS.success} strokeWidth={3.5} />
        </G>
      </Svg>
      <View
        style={[styles.badge, {width: badgeSize, height: badgeSize, backgroundColor: colors[tone]}]}
      >
        <Icon name={icon} size={badgeSize * 0.58} color="card" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: '5%',
    bottom: '8%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
  },
});
