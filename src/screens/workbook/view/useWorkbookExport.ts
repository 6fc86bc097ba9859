import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';

import {requestConfirmation} from '../../../components/overlay/dialogs';
import {runWithProgress} from '../../../components/overlay/runWithProgress';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import {formatCount} from '../../../domain/formatCount';
import {describeError, UserError} from '../../../domain/UserError';
import type {Workbook} from '../../../domain/workbook/workbook';
import type {RootNavigation} from '../../../navigation/types';
import {getImagingContext} from '../../../services/getImagingContext';
import {writeWorkbookPdf, type WorkbookPdf} from '../../../services/workbook/writeWorkbookPdf';
import {showToast} from '../../../stores/toastStore';

const ERROR_TITLE = 'Couldn’t export the workbook';

interface WorkbookExport {
  savePdf(): void;
  emailPdf(): void;
}

/** `workbook` must not change, because its PDF is written once and then reused. */
export function useWorkbookExport(workbook: Workbook): WorkbookExport {
  const context = useServiceContext();
  const {shareService} = context;
  const navigation = useNavigation<RootNavigation>();
  const writtenPdf = useRef<WorkbookPdf | null>(null);

  async function exportWithRetry(deliverPdf: (pdf: WorkbookPdf) => Promise<void>): Promise<void> {
    try {
      writtenPdf.current ??= await runWithProgress('Making your PDF', reportProgress =>
        writeWorkbookPdf(context, getImagingContext(context), workbook, reportProgress),
      );
      await deliverPdf(writtenPdf.current);
    } catch (error) {
      // The system may have cleared the cached file.
      writtenPdf.current = null;
      // A UserError needs a fix by the user, such as a new image; a retry would fail again.
      if (error instanceof UserError) {
        throw error;
      }
      const shouldRetry = await requestConfirmation({
        title: ERROR_TITLE,
        message: describeError(error),
        confirmLabel: 'Try again',
      });
      if (shouldRetry) {
        await exportWithRetry(deliverPdf);
      }
    }
  }

  async function saveAndOfferToOpen(pdf: WorkbookPdf) {
    const outcome = await shareService.saveFile(pdf);
    if (outcome === 'cancelled') {
      return;
    }
    const shouldOpen = await requestConfirmation({
      title: outcome === 'savedToDownloads' ? 'Saved to Downloads' : 'PDF saved',
      message: pdf.fileName,
      confirmLabel: 'Open PDF',
      cancelLabel: 'Done',
    });
    if (shouldOpen) {
      navigation.navigate('WorkbookPdf', pdf);
    }
  }

  async function emailOrShare(pdf: WorkbookPdf) {
    const outcome = await shareService.composeEmail({
      subject: `${workbook.title} workbook`,
      body: `Attached is a workbook of ${formatCount(workbook.questions.length, 'question')}, with the answers at the end. Print it on A4 and fold it along the dashed line.`,
      attachment: pdf,
    });
    if (outcome === 'noMailApp') {
      showToast('No mail app could be opened. Choose an app to send the PDF with.');
      await shareService.shareFile(pdf);
    }
  }

  // One action serves both buttons, so that a second tap on either is ignored.
  const {run} = useAsyncAction(ERROR_TITLE, exportWithRetry);
  return {savePdf: () => run(saveAndOfferToOpen), emailPdf: () => run(emailOrShare)};
}
