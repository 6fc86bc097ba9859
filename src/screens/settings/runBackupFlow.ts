import {showMessageDialog} from '../../components/overlay/dialogs';
import {runWithProgress} from '../../components/overlay/runWithProgress';
import {formatCount} from '../../domain/formatCount';
import {writeBackupArchive} from '../../services/backup/createBackup';
import type {ServiceContext} from '../../services/ServiceContext';
import {saveSettings} from '../../services/settings';
import {showToast} from '../../stores/toastStore';

export async function runBackupFlow(
  context: ServiceContext,
  shareMethod: 'saveFile' | 'shareFile',
): Promise<void> {
  const result = await runWithProgress('Backing up', async reportProgress => {
    const {missingImageCount, ...file} = await writeBackupArchive(context, reportProgress);
    reportProgress(1);
    return {missingImageCount, outcome: await context.shareService[shareMethod](file)};
  });
  if (result.outcome === 'cancelled') {
    return;
  }

  // The backup may have filled the disk, and is complete whether or not its date can be stored.
  await saveSettings(context, {lastBackupAt: context.clock.getTime()}).catch(error =>
    console.warn('Failed to store lastBackupAt:', error),
  );
  if (result.missingImageCount > 0) {
    const missingImages = formatCount(result.missingImageCount, 'image was', 'images were');
    showMessageDialog(
      'Backed up, with images missing',
      `${missingImages} already missing from this phone. Everything else is in the backup.`,
    );
  } else if (result.outcome !== 'shared') {
    showToast(result.outcome === 'savedToDownloads' ? 'Backup saved to Downloads' : 'Backup saved');
  }
}
