import {useEffect, useState, type ReactElement} from 'react';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {Screen} from '../../../components/Screen';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import {subscribeToForeground} from '../../../context/subscribeToForeground';
import type {ScreenProps} from '../../../navigation/types';
import {loadInitialAnswer} from '../../../services/capture/openSavedQuestion';
import type {PhotoSource} from '../../../services/capture/photos';
import {loadSettings} from '../../../services/settings';
import {startCapture} from '../../../stores/captureStore';
import {CAMERA_DENIED, type PickerFailure} from './pickerFailures';
import {SourceGuide} from './SourceGuide';
import {usePhotoPicker} from './usePhotoPicker';

const SOURCE_BUTTONS = {
  camera: {title: 'Camera', icon: 'photo-camera'},
  gallery: {title: 'Gallery', icon: 'photo-library'},
} as const;

export function SourceScreen({navigation, route}: ScreenProps<'Source'>): ReactElement {
  const {target} = route.params;
  const context = useServiceContext();
  const [failure, setFailure] = useState<PickerFailure | null>(null);
  const [activeSource, setActiveSource] = useState<PhotoSource>();

  useEffect(() => {
    async function checkCameraPermission() {
      const permission = await context.permissions.getCameraPermission();
      setFailure(permission === 'denied' ? CAMERA_DENIED : null);
    }
    void checkCameraPermission();
    return subscribeToForeground(checkCameraPermission);
  }, [context]);

  async function openCrop(paths: string[]) {
    const {lastCleanUpSettings} = await loadSettings(context);
    const initialAnswer = await loadInitialAnswer(context, target);
    startCapture(paths, lastCleanUpSettings, initialAnswer);
    navigation.replace('Crop', {target});
  }

  const picker = usePhotoPicker(target, {onPicked: openCrop, onFailure: setFailure});
  const openSettings = useAsyncAction('Couldn’t open settings', () =>
    context.permissions.openSystemSettings('application'),
  );

  function renderSourceButton(source: PhotoSource, isPrimary: boolean) {
    return (
      <Button
        {...SOURCE_BUTTONS[source]}
        variant={isPrimary ? 'filled' : 'tonal'}
        isBusy={picker.isRunning && activeSource === source}
        onPress={() => {
          setActiveSource(source);
          void picker.run(source);
        }}
      />
    );
  }

  const footer = failure ? (
    <BottomBar>
      {failure.isFixedInSettings && (
        <Button title="Open settings" icon="settings" onPress={openSettings.run} />
      )}
      {renderSourceButton(failure.alternative, !failure.isFixedInSettings)}
    </BottomBar>
  ) : (
    <BottomBar>
      {renderSourceButton('camera', true)}
      {renderSourceButton('gallery', false)}
    </BottomBar>
  );

  return (
    <Screen
      header={
        <Header
          title={target.kind === 'newQuestion' ? 'Add Question' : 'Replace image'}
          exitKind="close"
        />
      }
      footer={footer}
    >
      {failure ? (
        <EmptyState icon={failure.icon} title={failure.title} message={failure.message} />
      ) : (
        <SourceGuide target={target} />
      )}
    </Screen>
  );
}
