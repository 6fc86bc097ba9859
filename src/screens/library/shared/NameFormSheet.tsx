import {useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {z} from 'zod';

import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {confirmDiscard} from '../../../components/overlay/dialogs';
import {useOverlay} from '../../../components/overlay/OverlayHost';
import {Sheet} from '../../../components/overlay/Sheet';
import {TextField} from '../../../components/TextField';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {countCharacters, getValidationMessage} from '../../../domain/inputSchemas';
import {SPACING} from '../../../theme/tokens';

interface NameField {
  label: string;
  placeholder: string;
  schema: z.ZodType<string>;
  maxLength: number;
}

interface NameFormSheetProps {
  title: string;
  field: NameField;
  name: string;
  onNameChange(name: string): void;
  autoFocus: boolean;
  /** While true, dismissing the sheet asks first. */
  hasChanges: boolean;
  /** Called with a valid name. If it rejects, the sheet stays open. */
  onSave(): Promise<unknown>;
  /** Further fields. */
  children?: ReactNode;
}

/** The form of a subject or a note: one required text field, with Cancel and Save. */
export function NameFormSheet({
  title,
  field,
  name,
  onNameChange,
  autoFocus,
  hasChanges,
  onSave,
  children,
}: NameFormSheetProps): ReactElement {
  const {isOpen, close} = useOverlay();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const validationMessage = getValidationMessage(field.schema, name);
  const length = countCharacters(name);

  function closeForm() {
    Keyboard.dismiss();
    close();
  }

  const save = useAsyncAction('Couldn’t save', async () => {
    setHasSubmitted(true);
    if (validationMessage === null && isOpen) {
      await onSave();
      closeForm();
    }
  });

  async function dismissForm() {
    if (!hasChanges || (await confirmDiscardingChanges())) {
      closeForm();
    }
  }

  return (
    <Sheet
      title={title}
      onDismiss={dismissForm}
      footer={
        <ButtonRow>
          <Button variant="tonal" title="Cancel" onPress={dismissForm} />
          <Button title="Save" onPress={save.run} />
        </ButtonRow>
      }
    >
      <View style={styles.fields}>
        <TextField
          label={field.label}
          placeholder={field.placeholder}
          value={name}
          onChangeText={onNameChange}
          hint={`${length} / ${field.maxLength}`}
          error={hasSubmitted || length > field.maxLength ? validationMessage : null}
          autoFocus={autoFocus}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={() => save.run()}
        />
        {children}
      </View>
    </Sheet>
  );
}

function confirmDiscardingChanges(): Promise<boolean> {
  return confirmDiscard('Discard your changes?', 'What you entered has not been saved.');
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
});
