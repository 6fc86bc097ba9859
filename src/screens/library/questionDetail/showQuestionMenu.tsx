import {showErrorDialog} from '../../../components/overlay/dialogs';
import {showActionMenu} from '../../../components/overlay/menus';
import type {RootNavigation} from '../../../navigation/types';
import type {QuestionDetail} from '../../../services/libraryDetails';
import type {ServiceContext} from '../../../services/ServiceContext';
import {deleteQuestions, resetQuestions} from '../../../services/undo';
import {openOverlay} from '../../../stores/overlayStore';
import {MoveQuestionsSheet} from '../shared/MoveQuestionsSheet';

export function showQuestionMenu(
  context: ServiceContext,
  navigation: Pick<RootNavigation, 'navigate'>,
  {question, note}: QuestionDetail,
): void {
  const questionIds = [question.id];
  showActionMenu('Question', [
    {
      label: 'Study this question',
      icon: 'play-arrow',
      onPress: () =>
        navigation.navigate('Study', {scope: {kind: 'selection', noteId: note.id, questionIds}}),
    },
    {
      label: 'Move to another note',
      icon: 'drive-file-move-outline',
      onPress: () =>
        openOverlay(<MoveQuestionsSheet questionIds={questionIds} sourceNote={note} />),
    },
    {
      label: 'Reset count',
      icon: 'restart-alt',
      onPress: () =>
        resetQuestions(context, questionIds).catch(error =>
          showErrorDialog('Couldn’t reset', error),
        ),
    },
    {
      label: 'Delete question',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () =>
        deleteQuestions(context, questionIds).catch(error =>
          showErrorDialog('Couldn’t delete', error),
        ),
    },
  ]);
}
