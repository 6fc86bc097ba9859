import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {SubjectIcon} from '../../components/SubjectIcon';
import {Text} from '../../components/Text';
import {formatAccuracy, getSolvedCount} from '../../domain/attemptCounts';
import type {NoteTotal} from '../../types/studyRecord';

/** With larger text the figures go below the title, which would otherwise break inside words. */
const MAX_FONT_SCALE_FOR_COLUMNS = 1.3;

interface NoteTotalRowProps {
  total: NoteTotal;
  onOpenNote(noteId: string): void;
}

export function NoteTotalRow({total, onOpenNote}: NoteTotalRowProps): ReactElement {
  const {note} = total;
  const hasColumns = useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_COLUMNS;
  const solvedCount = getSolvedCount(total).toLocaleString('en-GB');
  const accuracy = `${formatAccuracy(total)} correct`;
  const stackedLines = [note?.subject.name, `${solvedCount} solved`, accuracy].filter(Boolean);

  return (
    <ListRow
      title={note?.title ?? 'Deleted notes'}
      subtitle={hasColumns ? note?.subject.name : stackedLines.join('\n')}
      leading={
        note ? (
          <SubjectIcon subject={note.subject} />
        ) : (
          <SubjectIcon subject={{colorKey: 'slate', iconKey: 'book'}} icon="delete-outline" />
        )
      }
      trailing={
        hasColumns && (
          <View style={styles.figures}>
            <Text
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALE_FOR_COLUMNS}
            >
              <Text variant="cardTitle" maxFontSizeMultiplier={MAX_FONT_SCALE_FOR_COLUMNS}>
                {solvedCount}
              </Text>{' '}
              solved
            </Text>
            <Text
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={MAX_FONT_SCALE_FOR_COLUMNS}
            >
              {accuracy}
            </Text>
          </View>
        )
      }
      onPress={note ? () => onOpenNote(note.id) : undefined}
    />
  );
}

const styles = StyleSheet.create({figures: {alignItems: 'flex-end'}});
