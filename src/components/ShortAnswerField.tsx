import {useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';

import {SPACING} from '../theme/tokens';
import {SymbolRow} from './SymbolRow';
import {TextField, type TextFieldProps} from './TextField';

interface Selection {
  start: number;
  end: number;
}

interface ShortAnswerFieldProps extends Omit<TextFieldProps, 'ref' | 'selection' | 'maxLength'> {
  value: string;
  onChangeText(value: string): void;
}

/**
 * An answer field without autocorrect, above a row of symbols. `onChangeText` also reports text
 * that a Korean, Chinese or Japanese keyboard is still composing. Store it unchanged: rewriting
 * `value`, as `maxLength` would, ends the composition and drops that text.
 */
export function ShortAnswerField({
  value,
  onChangeText,
  ...props
}: ShortAnswerFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection | null>(null);
  // The selection is controlled only from an insertion until the input's next event, because a
  // permanently controlled selection interrupts composition.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  function insertSymbol(symbol: string) {
    const {start, end} = selectionRef.current ?? {start: value.length, end: value.length};
    const prefix = value.slice(0, start) + symbol;
    selectionRef.current = {start: prefix.length, end: prefix.length};
    onChangeText(prefix + value.slice(end));
    setForcedSelection(selectionRef.current);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        returnKeyType="done"
        {...props}
        ref={inputRef}
        value={value}
        selection={forcedSelection}
        onChangeText={text => {
          setForcedSelection(undefined);
          onChangeText(text);
        }}
        onSelectionChange={({nativeEvent}) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      <SymbolRow onInsert={insertSymbol} />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: SPACING.sm}});
