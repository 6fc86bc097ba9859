import {useMemo, type ReactElement} from 'react';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Header} from '../../components/Header';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useResource} from '../../context/useResource';
import {formatCount} from '../../domain/formatCount';
import {layoutWorkbookPages} from '../../domain/workbook/layoutWorkbookPages';
import type {Workbook} from '../../domain/workbook/workbook';
import type {ScreenProps} from '../../navigation/types';
import {loadWorkbook} from '../../services/workbook/loadWorkbook';
import {PageList} from './view/PageList';
import {useWorkbookExport} from './view/useWorkbookExport';

const TITLE = 'Workbook';

export function WorkbookViewScreen({route}: ScreenProps<'WorkbookView'>): ReactElement {
  // Not a live query: the pages and their PDF stay as they were built.
  const query = useResource(loadWorkbook, route.params);
  if (query.data !== undefined) {
    return <LoadedWorkbookView workbook={query.data} />;
  }
  return (
    <Screen header={<Header title={TITLE} />}>
      <QueryResult query={query}>{() => null}</QueryResult>
    </Screen>
  );
}

function LoadedWorkbookView({workbook}: {workbook: Workbook}): ReactElement {
  const pages = useMemo(() => layoutWorkbookPages(workbook), [workbook]);
  const {savePdf, emailPdf} = useWorkbookExport(workbook);
  const summary = [
    formatCount(workbook.questions.length, 'question'),
    formatCount(pages.length, 'page'),
    'A4',
  ].join(' · ');

  return (
    <Screen
      header={<Header title={TITLE} subtitle={summary} />}
      footer={
        <BottomBar>
          <ButtonRow>
            <Button variant="tonal" icon="mail" title="E-mail" onPress={emailPdf} />
            <Button icon="download" title="Save PDF" onPress={savePdf} />
          </ButtonRow>
        </BottomBar>
      }
    >
      <PageList pages={pages} />
    </Screen>
  );
}
