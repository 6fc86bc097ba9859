import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {AnswerScreen} from '../screens/capture/answer/AnswerScreen';
import {EditAnswerScreen} from '../screens/capture/answer/EditAnswerScreen';
import {CleanScreen} from '../screens/capture/CleanScreen';
import {CropScreen} from '../screens/capture/crop/CropScreen';
import {EditCleanUpScreen} from '../screens/capture/EditCleanUpScreen';
import {SourceScreen} from '../screens/capture/source/SourceScreen';
import {NoteDetailScreen} from '../screens/library/NoteDetailScreen';
import {NotesScreen} from '../screens/library/NotesScreen';
import {QuestionDetailScreen} from '../screens/library/QuestionDetailScreen';
import {ReorderSubjectsScreen} from '../screens/library/ReorderSubjectsScreen';
import {SearchScreen} from '../screens/library/SearchScreen';
import {SubjectsScreen} from '../screens/library/SubjectsScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {LicensesScreen} from '../screens/settings/LicensesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StudyScreen} from '../screens/study/StudyScreen';
import {WorkbookBuilderScreen} from '../screens/workbook/WorkbookBuilderScreen';
import {WorkbookPdfScreen} from '../screens/workbook/WorkbookPdfScreen';
import {WorkbookViewScreen} from '../screens/workbook/WorkbookViewScreen';
import {ThemeProvider} from '../theme/ThemeProvider';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a swipe anywhere goes back, which would compete with every horizontal drag.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

function renderInDarkTheme({children}: {children: ReactElement}): ReactElement {
  return <ThemeProvider scheme="dark">{children}</ThemeProvider>;
}

/** The chart and calendar libraries are large, so they load with their screen rather than at launch. */
function loadStudyRecordScreen() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../screens/record/StudyRecordScreen').StudyRecordScreen;
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Subjects" component={SubjectsScreen} />
      <Stack.Screen name="ReorderSubjects" component={ReorderSubjectsScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="NoteDetail" component={NoteDetailScreen} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Source" component={SourceScreen} />
      <Stack.Screen name="Study" component={StudyScreen} />
      <Stack.Screen name="StudyRecord" getComponent={loadStudyRecordScreen} />
      <Stack.Screen name="WorkbookBuilder" component={WorkbookBuilderScreen} />
      <Stack.Screen name="WorkbookView" component={WorkbookViewScreen} />
      <Stack.Screen name="WorkbookPdf" component={WorkbookPdfScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />

      {/* The back swipe is off where it would compete with a drawing gesture. */}
      <Stack.Group screenOptions={{gestureEnabled: false}} screenLayout={renderInDarkTheme}>
        <Stack.Screen name="Crop" component={CropScreen} />
        <Stack.Screen name="Clean" component={CleanScreen} />
        <Stack.Screen name="EditCleanUp" component={EditCleanUpScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{gestureEnabled: false}}>
        <Stack.Screen name="Answer" component={AnswerScreen} />
        <Stack.Screen name="EditAnswer" component={EditAnswerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
