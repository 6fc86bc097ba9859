import type {Phone} from '../../../test/e2e/support/Phone';
import type {Capture, Scenario} from '../Scenario';

const ZIP_MIME_TYPE = 'application/zip';

export const scenarios: Scenario[] = [
  {
    name: 'preferences',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.tapButton('Settings');
      await capture('first-run');
      await phone.tapText('Text recognition');
      await capture('text-recognition');
      await phone.tapText('Korean and English');
      await phone.tapText('Appearance');
      await capture('appearance');
      await phone.tapText('Same as phone');
      await phone.tapText('About Redoleaf');
      await capture('about');
      await phone.tapText('Open-source licences');
      await capture('licenses');
      await phone.page
        .getByRole('button', {name: /, MIT$/})
        .first()
        .tap();
      await capture('license-text');
    },
  },
  {
    name: 'backup',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      const pickBackup = (buffer: Buffer) =>
        phone.pickFiles(() => phone.tapText('Restore from a backup'), {
          name: 'backup.zip',
          mimeType: ZIP_MIME_TYPE,
          buffer,
        });

      await phone.updateDevice({notificationPermission: 'granted'});
      await phone.tapButton('Settings');
      await capture('settings');
      await phone.tapText('Back up everything');
      await capture('backup-destination');
      const {buffer} = await phone.receiveFile(() => phone.tapText('Save as a file'));

      await pickBackup(buffer.subarray(0, buffer.length / 2));
      await phone.waitForText('Nothing was restored');
      await capture('restore-truncated');
      await phone.tapButton('OK');

      await pickBackup(buffer);
      await phone.waitForText('Restore this backup?');
      await capture('restore-confirmation');
      await phone.tapButton('Cancel');

      await phone.page.evaluate(() => {
        window.preview.adapters.zipArchiver.createArchive = () => new Promise(() => {});
      });
      await phone.tapText('Back up everything');
      await phone.tapText('Save as a file');
      await phone.waitForText(/^80%/);
      await capture('backup-progress');
    },
  },
];
