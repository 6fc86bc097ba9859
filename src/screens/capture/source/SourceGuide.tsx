import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {ScrollBody} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {MAX_PHOTO_COUNT} from '../../../services/capture/photos';
import {SPACING} from '../../../theme/tokens';
import type {CaptureTarget} from '../../../types/entities';
import {ScanIllustration} from './ScanIllustration';

const ILLUSTRATION_HEIGHT_FRACTION = 0.22;

interface Guide {
  title: string;
  tips: {icon: IconName; text: string}[];
}

const GUIDES: Record<CaptureTarget['kind'], Guide> = {
  newQuestion: {
    title: 'Photograph the page',
    tips: [
      {icon: 'crop', text: 'Crop many questions from one photo.'},
      {icon: 'auto-fix-high', text: 'Shadows and pen marks come off.'},
      {icon: 'collections', text: `Pick up to ${MAX_PHOTO_COUNT} photos at once.`},
    ],
  },
  replaceImage: {
    title: 'Photograph it again',
    tips: [
      {icon: 'trending-up', text: 'The answer and your progress stay.'},
      {icon: 'history', text: 'The old image stays until you save.'},
    ],
  },
};

export function SourceGuide({target}: {target: CaptureTarget}): ReactElement {
  const {height} = useWindowDimensions();
  const {title, tips} = GUIDES[target.kind];
  return (
    <ScrollBody bottomEdge="footer" contentContainerStyle={styles.content}>
      <View style={styles.hero}>
        <ScanIllustration height={height * ILLUSTRATION_HEIGHT_FRACTION} />
        <Text role="heading" variant="headline" isCentered maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
      <Card gap={SPACING.md}>
        {tips.map(({icon, text}) => (
          <View key={icon} style={styles.tip}>
            <Icon name={icon} size={20} color="primary" />
            <Text style={styles.tipText}>{text}</Text>
          </View>
        ))}
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: {justifyContent: 'center', gap: SPACING.lg},
  hero: {alignItems: 'center', gap: SPACING.lg},
  tip: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  tipText: {flex: 1},
});
