import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {BottomBar} from '../../components/BottomBar';
import {ButtonRow} from '../../components/ButtonRow';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useTheme} from '../../theme/ThemeProvider';
import {RADIUS, SPACING} from '../../theme/tokens';

/** Long answers scroll beyond this fraction of the window, so that the question stays in view. */
const MAX_ANSWERS_HEIGHT_FRACTION = 0.26;

export const RESULT_ICON_SIZE = 36;

export interface LabeledAnswer {
  label: string;
  text: string;
}

interface ResultPanelProps {
  tone: 'primary' | 'success' | 'error';
  icon: ReactNode;
  title: string;
  message: string;
  answers?: LabeledAnswer[];
  /** Buttons. */
  children: ReactNode;
}

/** The footer after an answer is graded or revealed. */
export function ResultPanel({
  tone,
  icon,
  title,
  message,
  answers = [],
  children,
}: ResultPanelProps): ReactElement {
  const {colors} = useTheme();
  const maxHeight = useWindowDimensions().height * MAX_ANSWERS_HEIGHT_FRACTION;
  const announcement = [
    title,
    message,
    ...answers.map(({label, text}) => `${label}: ${text}`),
  ].join('. ');
  useAnnouncement(announcement);

  return (
    <BottomBar style={[styles.panel, {backgroundColor: colors[`${tone}Container`]}]}>
      <View style={styles.heading}>
        {icon}
        <View style={styles.titles}>
          <Text role="heading" variant="header" color={tone} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {message}
          </Text>
        </View>
      </View>
      {answers.length > 0 && (
        <ScrollView
          style={[styles.answers, {maxHeight, backgroundColor: colors.card}]}
          contentContainerStyle={styles.answerList}
        >
          {answers.map(({label, text}) => (
            <View key={label}>
              <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
                {label}
              </Text>
              <Text variant="cardTitle">{text}</Text>
            </View>
          ))}
        </ScrollView>
      )}
      <ButtonRow>{children}</ButtonRow>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1},
  answers: {borderRadius: RADIUS.button},
  answerList: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
