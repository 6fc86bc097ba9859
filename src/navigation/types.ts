import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {WorkbookRequest} from '../services/workbook/loadWorkbook';
import type {WorkbookPdf} from '../services/workbook/writeWorkbookPdf';
import type {QuestionScope} from '../types/entities';

export type CaptureTarget =
  {kind: 'newQuestion'; noteId: string} | {kind: 'replaceImage'; questionId: string};

export type RootStackParamList = {
  Subjects: undefined;
  Notes: {subjectId: string};
  NoteDetail: {noteId: string};
  QuestionDetail: {questionId: string};
  Search: undefined;

  Source: {target: CaptureTarget};
  Crop: undefined;
  Clean: undefined;
  Answer: undefined;
  EditAnswer: {questionId: string};
  EditCleanUp: {questionId: string};

  Study: {scope: QuestionScope};
  StudyRecord: undefined;

  WorkbookBuilder: {scope: QuestionScope};
  WorkbookView: WorkbookRequest;
  WorkbookPdf: WorkbookPdf;

  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
