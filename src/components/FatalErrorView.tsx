import type {ComponentProps, ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useTheme} from '../theme/ThemeProvider';
import {ErrorState} from './ErrorState';

/** A full-screen error that needs no navigator. */
export function FatalErrorView(props: ComponentProps<typeof ErrorState>): ReactElement {
  const {colors, scheme} = useTheme();
  return (
    <SafeAreaView style={{flex: 1, backgroundColor: colors.background}}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorState {...props} />
    </SafeAreaView>
  );
}
