import type {ReactElement} from 'react';

import {Header} from '../../components/Header';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {useLiveQuery} from '../../context/useLiveQuery';
import type {ScreenProps} from '../../navigation/types';
import {loadSettings} from '../../services/settings';
import {AppSection} from './AppSection';
import {DataSection} from './DataSection';
import {ReminderSection} from './ReminderSection';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactElement {
  const settingsQuery = useLiveQuery(loadSettings);
  return (
    <Screen header={<Header title="Settings" />}>
      <QueryResult query={settingsQuery}>
        {settings => (
          <ScrollBody>
            <ReminderSection />
            <DataSection lastBackupAt={settings.lastBackupAt} />
            <AppSection settings={settings} onOpenAbout={() => navigation.navigate('About')} />
          </ScrollBody>
        )}
      </QueryResult>
    </Screen>
  );
}
