import {format} from 'date-fns/format';

import {Card} from '../../components/Card';
import {requestConfirmation} from '../../components/overlay/dialogs';
import {runWithProgress} from '../../components/overlay/runWithProgress';
import {StatisticRow, type Statistic} from '../../components/StatisticRow';
import {Text} from '../../components/Text';
import type {Backup} from '../../domain/backup/backupSchema';
import {formatCount, inflectNoun} from '../../domain/formatCount';
import {sumQuestionCounts} from '../../domain/questionCounts';
import {restoreBackup} from '../../services/backup/restoreBackup';
import {stageBackup} from '../../services/backup/stageBackup';
import {requestReminderPermissionOnce} from '../../services/reminders/reminderSettings';
import type {ServiceContext} from '../../services/ServiceContext';
import {loadRecordOverview} from '../../services/studyRecord';
import {loadSubjects} from '../../services/subjects';
import {createTemporaryDirectory} from '../../services/temporaryFiles';
import {showToast} from '../../stores/toastStore';
import {SPACING} from '../../theme/tokens';

/** Lets the user pick a backup, shows what it holds, and restores it once they confirm. */
export async function runRestoreFlow(context: ServiceContext): Promise<void> {
  const directory = await createTemporaryDirectory(context);
  const archivePath = `${directory}/backup.zip`;
  try {
    const staged = await runWithProgress('Opening the backup', async () =>
      (await context.filePicker.pickZipFile(archivePath)) === 'picked'
        ? stageBackup(context, archivePath)
        : null,
    );
    if (staged && (await confirmRestore(context, staged.backup))) {
      await runWithProgress('Restoring', reportProgress =>
        restoreBackup(context, staged, reportProgress),
      );
      showToast(`Restored ${formatCount(staged.backup.questions.length, 'question')}`);
      await requestReminderPermissionOnce(context);
    }
  } finally {
    // A failure here must not report a finished restore as failed; the next launch retries.
    await context.fileStorage.deletePath(directory).catch(console.warn);
  }
}

function countRows(rows: unknown[], noun: string): Statistic {
  return {value: rows.length, label: inflectNoun(rows.length, noun)};
}

/** Returns what a restore would replace, or null if the phone holds nothing. */
async function describeCurrentData(context: ServiceContext): Promise<string | null> {
  const subjects = await loadSubjects(context);
  if (subjects.length === 0) {
    // Attempts outlive their subjects.
    return (await loadRecordOverview(context)) && 'study record';
  }
  const questions = formatCount(sumQuestionCounts(subjects).questionCount, 'question');
  return `${formatCount(subjects.length, 'subject')}, ${questions} and study record`;
}

async function confirmRestore(context: ServiceContext, backup: Backup): Promise<boolean> {
  const currentData = await describeCurrentData(context);
  const replacesData = currentData !== null;

  return requestConfirmation({
    title: 'Restore this backup?',
    message: `Made on ${format(backup.createdAt, "d MMMM yyyy 'at' HH:mm")}`,
    content: (
      <>
        <Card padding={SPACING.md} style={{marginVertical: SPACING.xs}}>
          <StatisticRow
            statistics={[
              countRows(backup.subjects, 'Subject'),
              countRows(backup.notes, 'Note'),
              countRows(backup.questions, 'Question'),
            ]}
          />
        </Card>
        {backup.missingImages.length > 0 && (
          <Text color="secondaryText">
            {formatCount(backup.missingImages.length, 'image was', 'images were')} already missing
            when it was made.
          </Text>
        )}
        {replacesData && (
          <Text>It replaces the {currentData} on this phone. This can’t be undone.</Text>
        )}
      </>
    ),
    confirmLabel: replacesData ? 'Replace' : 'Restore',
    isDestructive: replacesData,
  });
}
