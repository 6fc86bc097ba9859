import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {setFooterHeight} from '../stores/toastStore';
import {createStyleHook} from '../theme/createStyleHook';
import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
  type FloatingButtonProps,
} from './FloatingButton';
import {TouchGuard} from './TouchGuard';
import {useBottomInset} from './useBottomInset';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Usually a `BottomBar`. Toasts stay above it. */
  footer?: ReactNode;
  floatingButton?: FloatingButtonProps;
}

export function Screen({header, children, footer, floatingButton}: ScreenProps): ReactElement {
  const styles = useStyles();
  const {scheme} = useTheme();
  const {top, left, right} = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const heightWithoutFooter =
    bottomInset + (floatingButton ? FLOATING_BUTTON_CLEARANCE - SPACING.lg : 0);
  const footerHeight = footer ? measuredFooterHeight : heightWithoutFooter;
  useEffect(() => {
    if (isFocused) {
      setFooterHeight(footerHeight);
    }
  }, [isFocused, footerHeight]);

  return (
    <View style={[styles.screen, {paddingTop: top, paddingLeft: left, paddingRight: right}]}>
      {isFocused && <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />}
      {header}
      <View style={styles.body}>{children}</View>
      {!!footer && (
        <View onLayout={({nativeEvent}) => setMeasuredFooterHeight(nativeEvent.layout.height)}>
          {footer}
          <TouchGuard />
        </View>
      )}
      {floatingButton && <FloatingButton {...floatingButton} />}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
}));
