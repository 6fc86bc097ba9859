import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTheme} from '../../theme/ThemeProvider';

/** Fills an editor's canvas area while its image is decoded. */
export function ImageSpinner({label}: {label: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <ActivityIndicator aria-label={label} size="large" color={colors.primary} style={styles.fill} />
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
