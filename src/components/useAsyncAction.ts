import {useRef, useState} from 'react';

import {showErrorDialog} from './overlay/dialogs';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Does nothing while an earlier call is running. Never rejects. */
  run(...parameters: Parameters): Promise<void>;
  isRunning: boolean;
}

/** Wraps a user action so that a second tap is ignored and a failure opens a dialog. */
export function useAsyncAction<Parameters extends unknown[]>(
  errorTitle: string,
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit two taps that arrive before the next render.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      showErrorDialog(errorTitle, error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
