import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useColorScheme, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ErrorBoundary} from './components/ErrorBoundary';
import {FatalErrorView} from './components/FatalErrorView';
import {ServiceProvider} from './context/ServiceProvider';
import {useLiveQuery} from './context/useLiveQuery';
import {AppShell} from './navigation/AppShell';
import type {PlatformAdapters} from './platform/PlatformAdapters';
import {launchApp} from './services/launchApp';
import type {ServiceContext} from './services/ServiceContext';
import {loadSettings} from './services/settings';
import {ThemeProvider} from './theme/ThemeProvider';
import {COLORS, type ColorScheme} from './theme/tokens';

export interface AppProps {
  adapters: PlatformAdapters;
}

export function App({adapters}: AppProps): ReactElement {
  const systemScheme = useSystemScheme();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <View style={[styles.fill, {backgroundColor: COLORS[systemScheme].background}]}>
          <ThemeProvider scheme={systemScheme}>
            <ErrorBoundary>
              <Launcher adapters={adapters} />
            </ErrorBoundary>
          </ThemeProvider>
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function useSystemScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

function Launcher({adapters}: AppProps): ReactNode {
  const [context, setContext] = useState<ServiceContext | null>(null);
  const [error, setError] = useState<unknown>(null);
  const hasFailed = error !== null;

  useEffect(() => {
    if (!hasFailed) {
      launchApp(adapters).then(setContext, setError);
    }
  }, [adapters, hasFailed]);

  if (hasFailed) {
    return (
      <FatalErrorView
        title="Couldn’t open your questions"
        error={error}
        onRetry={() => setError(null)}
      />
    );
  }
  return (
    context && (
      <ServiceProvider value={context}>
        <ThemedAppShell />
      </ServiceProvider>
    )
  );
}

function ThemedAppShell(): ReactNode {
  const systemScheme = useSystemScheme();
  const {data: settings, error} = useLiveQuery(loadSettings);
  if (settings === undefined && error === null) {
    return null;
  }
  const appearance = settings?.appearance ?? 'system';
  return (
    <ThemeProvider scheme={appearance === 'system' ? systemScheme : appearance}>
      <AppShell />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
