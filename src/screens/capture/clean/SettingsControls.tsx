import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {SharedValue} from 'react-native-reanimated';

import {Chip} from '../../../components/Chip';
import {Slider} from '../../../components/Slider';
import {Switch} from '../../../components/Switch';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/tokens';
import type {CleanUpSettings} from '../../../types/imageEdits';
import {ControlRow, SliderCaption} from './ControlRow';

interface SettingsControlsProps {
  settings: CleanUpSettings;
  threshold: SharedValue<number>;
  canRemoveHandwriting: boolean;
  onChange(changes: Partial<CleanUpSettings>): void;
}

export function SettingsControls({
  settings,
  threshold,
  canRemoveHandwriting,
  onChange,
}: SettingsControlsProps): ReactElement {
  const {cleansBackground, removesHandwriting, keepsColors} = settings;
  return (
    <View>
      <ControlRow>
        <Text aria-hidden variant="label" maxFontSizeMultiplier={1.5}>
          Clean background
        </Text>
        <Switch
          label="Clean background"
          value={cleansBackground}
          onChange={value => onChange({cleansBackground: value})}
        />
      </ControlRow>
      <ControlRow>
        <SliderCaption>Lighter</SliderCaption>
        <Slider
          label="Darkness"
          position={threshold}
          value={settings.threshold}
          disabled={!cleansBackground}
          onCommit={value => onChange({threshold: value})}
        />
        <SliderCaption>Darker</SliderCaption>
      </ControlRow>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          label="Remove handwriting"
          icon="gesture"
          isSelected={removesHandwriting && canRemoveHandwriting}
          disabled={!canRemoveHandwriting}
          onPress={() => onChange({removesHandwriting: !removesHandwriting})}
        />
        <Chip
          role="checkbox"
          label="Keep colours"
          icon="palette"
          isSelected={keepsColors}
          disabled={!cleansBackground}
          onPress={() => onChange({keepsColors: !keepsColors})}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chipScroller: {marginHorizontal: -SPACING.lg},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
