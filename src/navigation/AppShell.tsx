import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';

import {OverlayHost} from '../components/overlay/OverlayHost';
import {ToastHost} from '../components/toast/ToastHost';
import {UndoToasts} from '../components/toast/UndoToasts';
import {createStyleHook} from '../theme/createStyleHook';
import {useTheme} from '../theme/ThemeProvider';
import {RootNavigator} from './RootNavigator';
import type {RootStackParamList} from './types';
import {useReminderPresses} from './useReminderPresses';
import {useReminderSync} from './useReminderSync';
import {useSearchTextRecognition} from './useSearchTextRecognition';

/** The navigator, with the overlays, toasts and background work that outlast any one screen. */
export function AppShell(): ReactElement {
  const styles = useStyles();
  const {scheme, colors} = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useSearchTextRecognition();
  useReminderSync();
  useReminderPresses(isNavigationReady ? navigation : null);

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad here.
  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsNavigationReady(true)}
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={styles.frame}>
          <OverlayHost>
            <RootNavigator />
          </OverlayHost>
          <ToastHost>
            <UndoToasts />
          </ToastHost>
        </View>
      </KeyboardAvoidingView>
    </NavigationContainer>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
}));
