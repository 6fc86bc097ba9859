import type {ReactElement} from 'react';

import {ListCard} from '../../components/ListCard';
import {showChoiceMenu} from '../../components/overlay/menus';
import {SectionTitle} from '../../components/SectionTitle';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useServiceContext} from '../../context/ServiceProvider';
import {getRecognitionScript, saveSettings} from '../../services/settings';
import {
  APPEARANCES,
  RECOGNITION_SCRIPTS,
  type Appearance,
  type RecognitionScript,
  type Settings,
} from '../../types/settings';
import {LinkRow} from './LinkRow';

const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'Same as phone',
  light: 'Light',
  dark: 'Dark',
};

const SCRIPT_LABELS: Record<RecognitionScript, string> = {
  latin: 'English and other Latin scripts',
  korean: 'Korean and English',
  chinese: 'Chinese and English',
  japanese: 'Japanese and English',
};

interface AppSectionProps {
  settings: Settings;
  onOpenAbout(): void;
}

export function AppSection({settings, onOpenAbout}: AppSectionProps): ReactElement {
  const context = useServiceContext();
  const script = getRecognitionScript(settings);
  const save = useAsyncAction('Couldn’t save the setting', (changes: Partial<Settings>) =>
    saveSettings(context, changes),
  );

  function chooseAppearance() {
    showChoiceMenu({
      title: 'Appearance',
      options: APPEARANCES.map(value => ({value, label: APPEARANCE_LABELS[value]})),
      selectedValue: settings.appearance,
      onSelect: appearance => save.run({appearance}),
    });
  }

  function chooseScript() {
    showChoiceMenu({
      title: 'Language of your papers',
      options: RECOGNITION_SCRIPTS.map(value => ({value, label: SCRIPT_LABELS[value]})),
      selectedValue: script,
      onSelect: recognitionScript => save.run({recognitionScript}),
    });
  }

  return (
    <>
      <SectionTitle title="App" />
      <ListCard>
        <LinkRow
          icon="dark-mode"
          title="Appearance"
          subtitle={APPEARANCE_LABELS[settings.appearance]}
          onPress={chooseAppearance}
        />
        <LinkRow
          icon="translate"
          title="Text recognition"
          subtitle={SCRIPT_LABELS[script]}
          onPress={chooseScript}
        />
        <LinkRow
          icon="info"
          title="About Redoleaf"
          subtitle="Version, privacy and licences"
          onPress={onOpenAbout}
        />
      </ListCard>
    </>
  );
}
