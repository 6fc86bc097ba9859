import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {ToolButton} from '../../../components/ToolButton';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import type {RootNavigation} from '../../../navigation/types';
import {deleteQuestions, resetQuestions} from '../../../services/undo';
import {openOverlay} from '../../../stores/overlayStore';
import type {Note} from '../../../types/entities';
import {MoveQuestionsSheet} from '../shared/MoveQuestionsSheet';
import {Toolbar} from '../shared/Toolbar';

interface SelectionActionBarProps {
  note: Note;
  questionIds: string[];
  /** Called when an action has used the selection. */
  onDone(): void;
}

export function SelectionActionBar({
  note,
  questionIds,
  onDone,
}: SelectionActionBarProps): ReactElement {
  const context = useServiceContext();
  const navigation = useNavigation<RootNavigation>();
  const reset = useAsyncAction('Couldn’t reset', () =>
    resetQuestions(context, questionIds).then(onDone),
  );
  const deletion = useAsyncAction('Couldn’t delete', () =>
    deleteQuestions(context, questionIds).then(onDone),
  );

  function openWithSelection(routeName: 'Study' | 'WorkbookBuilder') {
    navigation.navigate(routeName, {scope: {kind: 'selection', noteId: note.id, questionIds}});
    onDone();
  }

  function openMoveSheet() {
    openOverlay(
      <MoveQuestionsSheet questionIds={questionIds} sourceNote={note} onMoved={onDone} />,
    );
  }

  const toolProps = {disabled: questionIds.length === 0, color: 'text'} as const;
  return (
    <Toolbar>
      <ToolButton
        {...toolProps}
        icon="play-arrow"
        label="Study"
        onPress={() => openWithSelection('Study')}
      />
      <ToolButton
        {...toolProps}
        icon="print"
        label="Workbook"
        onPress={() => openWithSelection('WorkbookBuilder')}
      />
      <ToolButton
        {...toolProps}
        icon="drive-file-move-outline"
        label="Move"
        onPress={openMoveSheet}
      />
      <ToolButton {...toolProps} icon="restart-alt" label="Reset" onPress={() => reset.run()} />
      <ToolButton
        {...toolProps}
        icon="delete-outline"
        label="Delete"
        color="error"
        onPress={() => deletion.run()}
      />
    </Toolbar>
  );
}
