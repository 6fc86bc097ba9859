import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {ToolButton} from '../../../components/ToolButton';
import type {RootNavigation} from '../../../navigation/types';
import {SPACING} from '../../../theme/tokens';

interface NoteActionBarProps {
  noteId: string;
  onAddQuestion(): void;
}

export function NoteActionBar({noteId, onAddQuestion}: NoteActionBarProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const scope = {kind: 'note', noteId} as const;
  return (
    <BottomBar style={styles.bar}>
      <ToolButton icon="add-a-photo" label="Add Question" color="text" onPress={onAddQuestion} />
      <ToolButton
        icon="print"
        label="Make Workbook"
        color="text"
        onPress={() => navigation.navigate('WorkbookBuilder', {scope})}
      />
      <Button
        icon="play-arrow"
        title="Study"
        onPress={() => navigation.navigate('Study', {scope})}
        style={styles.studyButton}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  studyButton: {flexGrow: 4},
});
