import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {WorkbookRequest} from '../services/workbook/loadWorkbook';
import type {WorkbookPdf} from '../services/workbook/writeWorkbookPdf';
import type {CaptureTarget, QuestionScope} from '../types/entities';

export type RootStackParamList = {
  Subjects: undefined;
  ReorderSubjects: undefined;
  Notes: {subjectId: string};
  NoteDetail: {noteId: string};
  QuestionDetail: {questionId: string};
  Search: undefined;

  Source: {target: CaptureTarget};
  Crop: {target: CaptureTarget};
  Clean: {target: CaptureTarget};
  Answer: {target: CaptureTarget};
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
