import {requestConfirmation, showErrorDialog} from '../../../components/overlay/dialogs';
import {formatDeletionPrompt} from '../../../domain/formatDeletionPrompt';

/** Names what a cascade deletes, and calls `deleteEntity` if the user confirms. */
export async function confirmDeletion(
  name: string,
  counts: {noteCount?: number; questionCount: number},
  deleteEntity: () => Promise<void>,
): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: formatDeletionPrompt(name, counts),
    message:
      counts.questionCount > 0
        ? 'This can’t be undone. The days you studied stay in your Study Record.'
        : 'This can’t be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) {
    await deleteEntity().catch(error => showErrorDialog(`Couldn’t delete ${name}`, error));
  }
}
