import {useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useServiceContext} from '../../context/ServiceProvider';
import {useResource} from '../../context/useResource';
import type {ScreenProps} from '../../navigation/types';
import {openSavedCleanUp, type SavedCleanUp} from '../../services/capture/openSavedQuestion';
import {encodeQuestionImage} from '../../services/capture/questionImage';
import {updateQuestionImage} from '../../services/saveQuestion';
import {showToast} from '../../stores/toastStore';
import {CleanUpEditor} from './clean/CleanUpEditor';
import {ImageSpinner} from './ImageSpinner';
import {useGuardedSave} from './useGuardedSave';

function disposeCleanUp({job}: SavedCleanUp): void {
  job.dispose();
}

export function EditCleanUpScreen({navigation, route}: ScreenProps<'EditCleanUp'>): ReactElement {
  const {questionId} = route.params;
  const {data, error, reload} = useResource(openSavedCleanUp, questionId, disposeCleanUp);
  if (data) {
    return <SavedCleanUpEditor {...data} questionId={questionId} onClose={navigation.goBack} />;
  }
  return (
    <Screen header={<Header title="Clean" />}>
      {error === null ? (
        <ImageSpinner label="Opening the image" />
      ) : (
        <ErrorState title="Couldn’t open the image" error={error} onRetry={reload} />
      )}
    </Screen>
  );
}

function SavedCleanUpEditor({
  job,
  edits: savedEdits,
  originalBase64,
  questionId,
  onClose,
}: SavedCleanUp & {questionId: string; onClose(): void}): ReactElement {
  const context = useServiceContext();
  const [edits, setEdits] = useState(savedEdits);

  const save = useGuardedSave({
    errorTitle: 'Couldn’t save the image',
    hasChanges: JSON.stringify(edits) !== JSON.stringify(savedEdits),
    async save() {
      const image = await encodeQuestionImage(context, job, edits, originalBase64);
      await updateQuestionImage(context, questionId, image);
    },
    onSaved() {
      onClose();
      showToast('Image saved');
    },
  });

  // A stroke drawn while the save waits for the mask would be shown but not saved.
  return (
    <View collapsable={false} style={{flex: 1, pointerEvents: save.isRunning ? 'none' : 'auto'}}>
      <CleanUpEditor
        job={job}
        edits={edits}
        onEditsChange={setEdits}
        onBack={onClose}
        footer={<Button title="Save" isBusy={save.isRunning} onPress={save.run} />}
      />
    </View>
  );
}
