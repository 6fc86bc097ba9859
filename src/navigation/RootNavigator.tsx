import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {SubjectsScreen} from '../screens/library/SubjectsScreen';
import {StudyScreen} from '../screens/study/StudyScreen';
import {ThemeProvider} from '../theme/ThemeProvider';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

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
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Subjects" component={SubjectsScreen} />
      <Stack.Screen name="Study" component={StudyScreen} />
      <Stack.Screen name="StudyRecord" getComponent={loadStudyRecordScreen} />

      {/* The back swipe is off where it would compete with a drawing gesture. */}
      <Stack.Group screenOptions={{gestureEnabled: false}} screenLayout={renderInDarkTheme}>
        {null}
      </Stack.Group>
    </Stack.Navigator>
  );
}
