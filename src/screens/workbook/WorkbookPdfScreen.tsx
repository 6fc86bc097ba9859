import {useState, type ReactElement} from 'react';

import {ErrorState} from '../../components/ErrorState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useServiceContext} from '../../context/ServiceProvider';
import {formatCount} from '../../domain/formatCount';
import type {ScreenProps} from '../../navigation/types';
import {useTheme} from '../../theme/ThemeProvider';

/** Shows a saved workbook's PDF file. */
export function WorkbookPdfScreen({route}: ScreenProps<'WorkbookPdf'>): ReactElement {
  const pdf = route.params;
  const {PdfViewer, shareService} = useServiceContext();
  const {colors} = useTheme();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const share = useAsyncAction('Couldn’t share the PDF', () => shareService.shareFile(pdf));

  const subtitle =
    pageCount === null ? pdf.fileName : `${formatCount(pageCount, 'page')} · ${pdf.fileName}`;

  return (
    <Screen
      header={
        <Header title="Saved PDF" subtitle={subtitle}>
          <IconButton icon="share" label="Share PDF" onPress={() => share.run()} />
        </Header>
      }
    >
      {error === null ? (
        <PdfViewer
          path={pdf.path}
          backgroundColor={colors.border}
          onLoad={setPageCount}
          onError={setError}
        />
      ) : (
        <ErrorState title="Couldn’t open the PDF" error={error} onRetry={() => setError(null)} />
      )}
    </Screen>
  );
}
