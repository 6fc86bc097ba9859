import {useNavigation} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {TextInput, View} from 'react-native';

import {HEADER_HEIGHT} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {createStyleHook} from '../../../theme/createStyleHook';
import {useTheme} from '../../../theme/ThemeProvider';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY} from '../../../theme/tokens';

const MAX_QUERY_LENGTH = 200;

interface SearchHeaderProps {
  text: string;
  onChangeText(text: string): void;
}

export function SearchHeader({text, onChangeText}: SearchHeaderProps): ReactElement {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const navigation = useNavigation();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.field}>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search"
          placeholder="Search"
          placeholderTextColor={colors.secondaryText}
          value={text}
          onChangeText={onChangeText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.5}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton icon="close" label="Clear search" color="secondaryText" onPress={clearText} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
    marginBottom: SPACING.xs,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 18,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: 16,
    color: colors.text,
  },
}));
