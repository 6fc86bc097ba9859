import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import {Header} from '../../../components/Header';
import {QueryResult} from '../../../components/QueryResult';
import {Screen} from '../../../components/Screen';
import {useServiceContext} from '../../../context/ServiceProvider';
import {useResource} from '../../../context/useResource';
import type {ScreenProps} from '../../../navigation/types';
import {openSavedAnswer, type SavedAnswer} from '../../../services/capture/openSavedQuestion';
import {updateQuestionAnswer} from '../../../services/saveQuestion';
import {createAnswerStore, waitForAnswer} from '../../../stores/answerStore';
import {showToast} from '../../../stores/toastStore';
import {useGuardedSave} from '../useGuardedSave';
import {AnswerForm} from './AnswerForm';

const HEADER = <Header title="Edit answer" exitKind="close" />;

export function EditAnswerScreen({navigation, route}: ScreenProps<'EditAnswer'>): ReactElement {
  const {questionId} = route.params;
  const query = useResource(openSavedAnswer, questionId);
  if (query.data) {
    return <SavedAnswerForm {...query.data} questionId={questionId} onSaved={navigation.goBack} />;
  }
  return (
    <Screen header={HEADER}>
      <QueryResult query={query}>{() => null}</QueryResult>
    </Screen>
  );
}

function SavedAnswerForm({
  draft: savedDraft,
  imageBase64,
  imageSize,
  questionId,
  onSaved,
}: SavedAnswer & {questionId: string; onSaved(): void}): ReactElement {
  const context = useServiceContext();
  const [store] = useState(() => createAnswerStore(savedDraft));
  const hasChanges = useStore(store, draft => JSON.stringify(draft) !== JSON.stringify(savedDraft));

  const save = useGuardedSave({
    errorTitle: 'Couldn’t save the answer',
    hasChanges,
    save: async () => updateQuestionAnswer(context, questionId, await waitForAnswer(store)),
    onSaved() {
      onSaved();
      showToast('Answer saved');
    },
  });

  return (
    <AnswerForm
      header={HEADER}
      store={store}
      image={{...imageSize, base64: imageBase64, isFinal: true}}
      isSaving={save.isRunning}
      buttons={[{title: 'Save', onSave: save.run}]}
    />
  );
}
