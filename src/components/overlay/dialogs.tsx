import type {ReactElement, ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {describeError} from '../../domain/UserError';
import {openOverlay} from '../../stores/overlayStore';
import {Button} from '../Button';
import {Dialog} from './Dialog';
import {useOverlay} from './OverlayHost';

interface Confirmation {
  title: string;
  message?: string;
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves true when the user confirms, and false on any dismissal. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise(resolve => {
    openOverlay(<ConfirmationDialog {...confirmation} onAnswer={resolve} />);
  });
}

/** Asks before unsaved work is lost. Resolves true when the user discards it. */
export function confirmDiscard(title: string, message: string): Promise<boolean> {
  return requestConfirmation({
    title,
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function showMessageDialog(title: string, message: string): void {
  Keyboard.dismiss();
  openOverlay(<MessageDialog title={title} message={message} />);
}

export function showErrorDialog(title: string, error: unknown): void {
  showMessageDialog(title, describeError(error));
}

function ConfirmationDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: Confirmation & {onAnswer(isConfirmed: boolean): void}): ReactElement {
  const {close} = useOverlay();

  function submitAnswer(isConfirmed: boolean) {
    close();
    onAnswer(isConfirmed);
  }

  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={() => submitAnswer(false)}
      buttons={[
        <Button
          key="cancel"
          variant="tonal"
          title={cancelLabel}
          onPress={() => submitAnswer(false)}
        />,
        <Button
          key="confirm"
          variant={isDestructive ? 'danger' : 'filled'}
          title={confirmLabel}
          onPress={() => submitAnswer(true)}
        />,
      ]}
    >
      {content}
    </Dialog>
  );
}

function MessageDialog({title, message}: {title: string; message: string}): ReactElement {
  const {close} = useOverlay();
  return (
    <Dialog
      title={title}
      message={message}
      onDismiss={close}
      buttons={[<Button key="close" title="OK" onPress={close} />]}
    />
  );
}
