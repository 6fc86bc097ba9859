import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Header} from '../../components/Header';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/tokens';

export interface StudyHeaderProps {
  title: string;
  finishedCount: number;
  totalCount: number;
  /** Set while a question is shown, which then counts toward the position. */
  menuButton?: ReactNode;
}

export function StudyHeader({
  title,
  finishedCount,
  totalCount,
  menuButton,
}: StudyHeaderProps): ReactElement {
  const position = menuButton ? finishedCount + 1 : finishedCount;
  return (
    <>
      <Header title={title} exitKind="close">
        {!!menuButton && (
          <Text
            aria-label={`Question ${position} of ${totalCount}`}
            variant="chip"
            color="secondaryText"
            maxFontSizeMultiplier={1.4}
            style={styles.position}
          >
            {position} / {totalCount}
          </Text>
        )}
        {menuButton}
      </Header>
      <View style={styles.progress}>
        <ProgressBar label="Study progress" fraction={position / totalCount} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  position: {paddingHorizontal: SPACING.xs},
  progress: {marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg},
});
