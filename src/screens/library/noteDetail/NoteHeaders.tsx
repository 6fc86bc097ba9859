import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useServiceContext} from '../../../context/ServiceProvider';
import {isMastered} from '../../../domain/mastery';
import type {NoteDetail} from '../../../services/libraryDetails';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/tokens';
import {showNoteMenu} from '../notes/showNoteMenu';
import type {Selection} from './useSelection';

interface NoteHeaderProps {
  detail: NoteDetail | undefined;
  onSelect(): void;
}

export function NoteHeader({detail, onSelect}: NoteHeaderProps): ReactElement {
  const context = useServiceContext();
  if (!detail) {
    return <Header title="" />;
  }
  const {note, subject, questions} = detail;
  const hasQuestions = questions.length > 0;
  const progress = `${questions.filter(isMastered).length} of ${questions.length} mastered`;
  return (
    <Header
      title={note.title}
      subtitle={hasQuestions ? `${subject.name} · ${progress}` : subject.name}
    >
      {hasQuestions && <IconButton icon="checklist" label="Select questions" onPress={onSelect} />}
      <IconButton
        icon="more-vert"
        label="Note options"
        onPress={() => showNoteMenu(context, note, questions.length)}
      />
    </Header>
  );
}

interface SelectionHeaderProps {
  selection: Selection;
  selectedCount: number;
  visibleIds: string[];
}

export function SelectionHeader({
  selection,
  selectedCount,
  visibleIds,
}: SelectionHeaderProps): ReactElement {
  const isAllSelected = selectedCount === visibleIds.length;
  return (
    <Header title={`${selectedCount} selected`} exitKind="close" onExit={selection.endSelection}>
      {visibleIds.length > 0 && (
        <Touchable
          onPress={() => selection.selectIds(isAllSelected ? [] : visibleIds)}
          style={styles.selectAllButton}
        >
          <Text variant="label" color="primary" maxFontSizeMultiplier={1.2}>
            {isAllSelected ? 'Select none' : 'Select all'}
          </Text>
        </Touchable>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  selectAllButton: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
