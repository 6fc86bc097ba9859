import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';

import {OverlayHost} from '../components/overlay/OverlayHost';
import {ToastHost} from '../components/toast/ToastHost';
import {UndoToasts} from '../components/toast/UndoToasts';
import {createStyleHook} from '../theme/createStyleHook';
import {useTheme} from '../theme/ThemeProvider';
import {RootNavigator} from './RootNavigator';

/** The navigator, with the overlays, toasts and background work that outlast any one screen. */
export function AppShell(): ReactElement {
  const styles = useStyles();
  const {scheme, colors} = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad here.
  return (
    <NavigationContainer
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
