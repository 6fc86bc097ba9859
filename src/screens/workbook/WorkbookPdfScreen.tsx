import {useState, type ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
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
  const [hasFailed, setHasFailed] = useState(false);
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
      {hasFailed ? (
        <EmptyState
          icon="priority-high"
          tone="error"
          title="Couldn’t open the PDF"
          message="The copy you saved isn’t affected. You can open it from your phone’s Files app."
          action={{title: 'Try again', icon: 'refresh', onPress: () => setHasFailed(false)}}
        />
      ) : (
        <PdfViewer
          path={pdf.path}
          backgroundColor={colors.border}
          onLoad={setPageCount}
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}
