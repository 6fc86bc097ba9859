import type {ReactNode} from 'react';

import {Button} from '../../components/Button';
import type {ScreenProps} from '../../navigation/types';
import {setImageEdits, useCaptureStore} from '../../stores/captureStore';
import {CleanUpEditor} from './clean/CleanUpEditor';
import {StepIndicator} from './StepIndicator';

export function CleanScreen({navigation, route}: ScreenProps<'Clean'>): ReactNode {
  const question = useCaptureStore(state => state.question);
  return (
    question && (
      <CleanUpEditor
        job={question.job}
        edits={question.edits}
        onEditsChange={setImageEdits}
        onBack={() => navigation.goBack()}
        stepIndicator={<StepIndicator step="Clean" />}
        footer={<Button title="Next" onPress={() => navigation.navigate('Answer', route.params)} />}
      />
    )
  );
}
