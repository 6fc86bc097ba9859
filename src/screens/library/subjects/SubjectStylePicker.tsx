import {MaterialIcons} from '@react-native-vector-icons/material-icons';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {capitalize} from '../../../domain/capitalize';
import {SUBJECT_COLORS, SUBJECT_ICONS} from '../../../theme/subjectStyles';
import {useTheme} from '../../../theme/ThemeProvider';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../../theme/tokens';
import {
  SUBJECT_COLOR_KEYS,
  SUBJECT_ICON_KEYS,
  type SubjectColorKey,
  type SubjectIconKey,
} from '../../../types/entities';

/** The narrowest window in which eight cells are each 44 points wide. */
const EIGHT_COLUMN_WIDTH = 8 * 44 + 2 * SPACING.sm;

interface SubjectStylePickerProps {
  colorKey: SubjectColorKey;
  iconKey: SubjectIconKey;
  onColorChange(colorKey: SubjectColorKey): void;
  onIconChange(iconKey: SubjectIconKey): void;
}

export function SubjectStylePicker({
  colorKey,
  iconKey,
  onColorChange,
  onIconChange,
}: SubjectStylePickerProps): ReactElement {
  const {scheme, colors} = useTheme();
  return (
    <>
      <ChoiceGrid
        label="Colour"
        keys={SUBJECT_COLOR_KEYS}
        selectedKey={colorKey}
        onSelect={onColorChange}
        renderChoice={key => (
          <View style={[styles.swatch, {backgroundColor: SUBJECT_COLORS[key][scheme]}]}>
            {key === colorKey && <Icon name="check" size={20} color="card" />}
          </View>
        )}
      />
      <ChoiceGrid
        label="Icon"
        keys={SUBJECT_ICON_KEYS}
        selectedKey={iconKey}
        onSelect={onIconChange}
        renderChoice={key => (
          <View
            aria-hidden
            style={[
              styles.tile,
              key === iconKey && {backgroundColor: SUBJECT_COLORS[colorKey][scheme]},
            ]}
          >
            <MaterialIcons
              name={SUBJECT_ICONS[key]}
              size={24}
              color={key === iconKey ? colors.card : colors.secondaryText}
            />
          </View>
        )}
      />
    </>
  );
}

interface ChoiceGridProps<Key> {
  label: string;
  keys: readonly Key[];
  selectedKey: Key;
  onSelect(key: Key): void;
  renderChoice(key: Key): ReactNode;
}

function ChoiceGrid<Key extends string>({
  label,
  keys,
  selectedKey,
  onSelect,
  renderChoice,
}: ChoiceGridProps<Key>): ReactElement {
  const width = useWindowDimensions().width >= EIGHT_COLUMN_WIDTH ? '12.5%' : '25%';
  return (
    <View>
      <Text aria-hidden variant="chip" color="secondaryText">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {keys.map(key => (
          <Touchable
            key={key}
            role="radio"
            aria-label={capitalize(key)}
            aria-checked={key === selectedKey}
            onPress={() => onSelect(key)}
            style={[styles.cell, {width}]}
          >
            {renderChoice(key)}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const CENTERED = {alignItems: 'center', justifyContent: 'center'} as const;

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm},
  cell: {...CENTERED, height: TOUCH_TARGET_SIZE},
  swatch: {...CENTERED, width: 32, height: 32, borderRadius: RADIUS.pill},
  tile: {...CENTERED, width: 40, height: 40, borderRadius: RADIUS.button},
});
