import {useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View, type ViewStyle} from 'react-native';

import {formatOptionNumber} from '../domain/choiceOptions';
import {computeTouchMargin, sortByDescendingArea} from '../domain/optionGeometry';
import {ThemeProvider} from '../theme/ThemeProvider';
import {PAPER_COLORS, RADIUS, TOUCH_TARGET_SIZE} from '../theme/tokens';
import type {ChoiceOption} from '../types/entities';
import type {NormalizedRect, Size} from '../types/geometry';
import {Icon} from './Icon';
import {Text} from './Text';

const TAG_SIZE = 16;
const TINT_ALPHA_HEX = '1F';

const VERDICTS = {
  correct: {color: PAPER_COLORS.success, icon: 'check', description: 'correct answer'},
  wrong: {color: PAPER_COLORS.error, icon: 'close', description: 'your answer, wrong'},
} as const;

interface OptionRegionsProps {
  options: readonly ChoiceOption[];
  /** Marks the correct option. Until then, all regions look the same. */
  isRevealed: boolean;
  selectedOptionId?: string;
  showsNumbers?: boolean;
  /** Makes each region a button until `isRevealed`. */
  onSelect?(option: ChoiceOption): void;
}

function getFrameStyle({x, y, w, h}: NormalizedRect): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${w * 100}%`,
    height: `${h * 100}%`,
  };
}

/** Draws the option rectangles. It fills its parent, which must be exactly the image's frame. */
export function OptionRegions({
  options,
  isRevealed,
  selectedOptionId,
  showsNumbers = false,
  onSelect,
}: OptionRegionsProps): ReactElement {
  const [frame, setFrame] = useState<Size>({width: 0, height: 0});
  const rects = options.map(option => option.rect);
  const selectOption = isRevealed ? undefined : onSelect;

  function getVerdict({id, isCorrect}: ChoiceOption) {
    if (isRevealed && isCorrect) {
      return VERDICTS.correct;
    }
    return isRevealed && id === selectedOptionId ? VERDICTS.wrong : undefined;
  }

  return (
    <ThemeProvider scheme="light">
      <View style={styles.layer} onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
        {sortByDescendingArea(options).map(option => (
          <Region
            key={option.id}
            option={option}
            verdict={getVerdict(option)}
            showsNumber={showsNumbers && !isRevealed}
            touchMargin={computeTouchMargin(option.rect, rects, frame, TOUCH_TARGET_SIZE)}
            onPress={selectOption && (() => selectOption(option))}
          />
        ))}
      </View>
    </ThemeProvider>
  );
}

interface RegionProps {
  option: ChoiceOption;
  verdict?: (typeof VERDICTS)[keyof typeof VERDICTS];
  showsNumber: boolean;
  touchMargin: number;
  onPress?(): void;
}

function Region({option, verdict, showsNumber, touchMargin, onPress}: RegionProps): ReactElement {
  const name = [formatOptionNumber(option), option.label.trim()].filter(Boolean).join(': ');
  const verdictStyle = verdict && {
    borderWidth: 2,
    borderColor: verdict.color,
    backgroundColor: verdict.color + TINT_ALPHA_HEX,
  };
  const tag = (verdict || showsNumber) && (
    <View aria-hidden style={[styles.tag, verdict && {backgroundColor: verdict.color}]}>
      {verdict ? (
        <Icon name={verdict.icon} size={TAG_SIZE - 4} color="card" />
      ) : (
        <Text variant="badge" color="primary" allowFontScaling={false} style={styles.number}>
          {option.index + 1}
        </Text>
      )}
    </View>
  );

  return (
    <View style={[getFrameStyle(option.rect), styles.region]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={name}
          onPress={onPress}
          style={{flex: 1, margin: -touchMargin, padding: touchMargin}}
        >
          {({pressed}) => <View style={[styles.outline, pressed && styles.pressed]} />}
        </Pressable>
      ) : (
        <View
          accessible
          role="img"
          aria-label={verdict ? `${name}, ${verdict.description}` : name}
          style={[styles.outline, verdictStyle]}
        />
      )}
      {tag}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
  region: {justifyContent: 'center', pointerEvents: 'box-none'},
  outline: {flex: 1, borderWidth: 1.5, borderRadius: 6, borderColor: PAPER_COLORS.primaryMuted},
  pressed: {
    borderColor: PAPER_COLORS.primary,
    backgroundColor: PAPER_COLORS.primary + TINT_ALPHA_HEX,
  },
  tag: {
    position: 'absolute',
    // Mostly outside the region, where it covers none of the option's print.
    right: 4 - TAG_SIZE,
    width: TAG_SIZE,
    height: TAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PAPER_COLORS.primaryContainer,
    pointerEvents: 'none',
  },
  number: {fontSize: 10},
});
