import {runWithProgress} from '../../components/overlay/runWithProgress';
import {writeDataExport} from '../../services/backup/createBackup';
import type {ServiceContext} from '../../services/ServiceContext';

export async function runExportFlow(context: ServiceContext): Promise<void> {
  const file = await runWithProgress('Exporting your data', () => writeDataExport(context));
  await context.shareService.shareFile(file);
}
