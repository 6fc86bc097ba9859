import {useState, useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import {useSharedValue} from 'react-native-reanimated';

import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Screen} from '../../../components/Screen';
import type {CleanUpJob} from '../../../imaging/startCleanUp';
import type {ImageEdits} from '../../../types/imageEdits';
import {CleanUpCanvas} from './CleanUpCanvas';
import {CleanUpHint} from './CleanUpHint';
import {CleanUpPanel} from './CleanUpPanel';
import {SettingsControls} from './SettingsControls';
import type {Tool} from './strokes';
import {useEditHistory} from './useEditHistory';

const DEFAULT_BRUSH_SIZE = 0.3;

interface CleanUpEditorProps {
  job: CleanUpJob;
  edits: ImageEdits;
  /** Called once per finished stroke, toggle or slider release. */
  onEditsChange(edits: ImageEdits): void;
  onBack(): void;
  stepIndicator?: ReactNode;
  /** The screen's main button. */
  footer: ReactNode;
}

/** The Clean screen for one crop. Mount it with a new `key` when `job` changes. */
export function CleanUpEditor({
  job,
  edits,
  onEditsChange,
  onBack,
  stepIndicator,
  footer,
}: CleanUpEditorProps): ReactElement {
  const state = useSyncExternalStore(job.subscribe, job.getState);
  const history = useEditHistory(edits, onEditsChange);
  const [tool, setTool] = useState<Tool>('erase');
  const [showsOriginal, setShowsOriginal] = useState(false);
  const threshold = useSharedValue(edits.settings.threshold);
  const brushSize = useSharedValue(DEFAULT_BRUSH_SIZE);

  const header = (
    <Header title="Clean" onExit={onBack}>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!history.canUndo}
        onPress={history.undoStroke}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!history.canRedo}
        onPress={history.redoStroke}
      />
      <IconButton
        icon="compare"
        label="Hold to compare"
        color={showsOriginal ? 'primary' : 'text'}
        onPressIn={() => setShowsOriginal(true)}
        onPressOut={() => setShowsOriginal(false)}
      />
    </Header>
  );
  const settingsControls = (
    <SettingsControls
      settings={edits.settings}
      threshold={threshold}
      canRemoveHandwriting={state.status !== 'failed'}
      onChange={history.changeSettings}
    />
  );

  return (
    <Screen
      header={header}
      footer={
        <CleanUpPanel
          settingsControls={settingsControls}
          tool={tool}
          onToolChange={setTool}
          brushSize={brushSize}
          footer={footer}
        />
      }
    >
      {stepIndicator}
      <CleanUpCanvas
        layers={state.layers}
        edits={edits}
        threshold={threshold}
        tool={tool}
        brushSize={brushSize}
        showsOriginal={showsOriginal}
        onStroke={history.addStroke}
      />
      <CleanUpHint
        state={state}
        tool={tool}
        removesHandwriting={edits.settings.removesHandwriting}
        showsOriginal={showsOriginal}
      />
    </Screen>
  );
}
