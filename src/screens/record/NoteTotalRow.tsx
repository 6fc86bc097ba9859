import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListRow} from '../../components/ListRow';
import {SubjectIcon} from '../../components/SubjectIcon';
import {Text} from '../../components/Text';
import {formatAccuracy, getSolvedCount} from '../../domain/attemptCounts';
import type {NoteTotal} from '../../types/studyRecord';

interface NoteTotalRowProps {
  total: NoteTotal;
  onOpenNote(noteId: string): void;
}

export function NoteTotalRow({total, onOpenNote}: NoteTotalRowProps): ReactElement {
  const {note} = total;
  return (
    <ListRow
      title={note?.title ?? 'Deleted notes'}
      subtitle={note?.subject.name}
      leading={
        note ? (
          <SubjectIcon subject={note.subject} />
        ) : (
          <SubjectIcon subject={{colorKey: 'slate', iconKey: 'book'}} icon="delete-outline" />
        )
      }
      trailing={
        <View style={styles.totals}>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
            <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
              {getSolvedCount(total).toLocaleString('en-GB')}
            </Text>{' '}
            solved
          </Text>
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {formatAccuracy(total)} correct
          </Text>
        </View>
      }
      onPress={note ? () => onOpenNote(note.id) : undefined}
    />
  );
}

const styles = StyleSheet.create({totals: {alignItems: 'flex-end'}});
