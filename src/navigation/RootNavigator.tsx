import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {SubjectsScreen} from '../screens/library/SubjectsScreen';
import {ThemeProvider} from '../theme/ThemeProvider';
import type {RootStackParamList} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderInDarkTheme({children}: {children: ReactElement}): ReactElement {
  return <ThemeProvider scheme="dark">{children}</ThemeProvider>;
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Subjects" component={SubjectsScreen} />

      {/* The back swipe is off where it would compete with a drawing gesture. */}
      <Stack.Group screenOptions={{gestureEnabled: false}} screenLayout={renderInDarkTheme}>
        {null}
      </Stack.Group>
    </Stack.Navigator>
  );
}
