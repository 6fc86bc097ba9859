import type {ReactElement} from 'react';

import {ListCard} from '../../components/ListCard';
import {showActionMenu} from '../../components/overlay/menus';
import {SectionTitle} from '../../components/SectionTitle';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useServiceContext} from '../../context/ServiceProvider';
import {formatRelativeDay, getDay} from '../../domain/days';
import type {Timestamp} from '../../types/entities';
import {LinkRow} from './LinkRow';
import {runBackupFlow} from './runBackupFlow';
import {runExportFlow} from './runExportFlow';
import {runRestoreFlow} from './runRestoreFlow';

export function DataSection({lastBackupAt}: {lastBackupAt: Timestamp | null}): ReactElement {
  const context = useServiceContext();
  const backUp = useAsyncAction('Couldn’t back up', runBackupFlow);
  const restore = useAsyncAction('Nothing was restored', runRestoreFlow);
  const exportData = useAsyncAction('Couldn’t export your data', runExportFlow);

  const today = getDay(context.clock.getTime());
  const backupStatus =
    lastBackupAt === null
      ? 'No backup yet'
      : `Last backup: ${formatRelativeDay(getDay(lastBackupAt), today)}`;

  function chooseDestination() {
    showActionMenu('Back up questions, progress and images', [
      {
        icon: 'save-alt',
        label: 'Save as a file',
        description: 'Copy it somewhere safe afterwards',
        onPress: () => backUp.run(context, 'saveFile'),
      },
      {
        icon: 'share',
        label: 'Send to another app',
        description: 'A cloud drive, or straight to your new phone',
        onPress: () => backUp.run(context, 'shareFile'),
      },
    ]);
  }

  return (
    <>
      <SectionTitle title="Your data" />
      <ListCard>
        <LinkRow
          icon="archive"
          title="Back up everything"
          subtitle={backupStatus}
          onPress={chooseDestination}
        />
        <LinkRow
          icon="settings-backup-restore"
          title="Restore from a backup"
          subtitle="Replaces what is on this phone"
          onPress={() => restore.run(context)}
        />
        <LinkRow
          icon="data-object"
          title="Export data"
          subtitle="One JSON file, without images"
          onPress={() => exportData.run(context)}
        />
      </ListCard>
    </>
  );
}
