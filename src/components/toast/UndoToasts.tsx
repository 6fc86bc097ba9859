import {useEffect, useState, type ReactNode} from 'react';

import {useServiceContext} from '../../context/ServiceProvider';
import {subscribeToForeground} from '../../context/subscribeToForeground';
import {useLiveQuery} from '../../context/useLiveQuery';
import {formatCount} from '../../domain/formatCount';
import {expireUndoBatches, loadUndoBatches, undoBatch} from '../../services/undo';
import type {Timestamp} from '../../types/entities';
import type {UndoBatch} from '../../types/library';
import {useAsyncAction} from '../useAsyncAction';
import {Toast} from './Toast';

/** One toast for each stored undo batch, so that Undo survives navigation and a restart. */
export function UndoToasts(): ReactNode {
  const {data: batches} = useLiveQuery(loadUndoBatches);
  return batches?.map(batch => <UndoToast key={batch.batchId} batch={batch} />);
}

function UndoToast({batch}: {batch: UndoBatch}): ReactNode {
  const context = useServiceContext();
  const isExpired = useExpiry(batch.expiresAt);
  const undo = useAsyncAction('Couldn’t undo', () => undoBatch(context, batch.batchId));

  useEffect(() => {
    if (isExpired) {
      expireUndoBatches(context).catch(error => console.warn('Undo expiry failed:', error));
    }
  }, [context, isExpired]);

  return (
    !isExpired && (
      <Toast message={formatUndoMessage(batch)} action={{label: 'Undo', onPress: undo.run}} />
    )
  );
}

function formatUndoMessage({kind, questionCount}: UndoBatch): string {
  if (questionCount === 1) {
    return kind === 'reset' ? 'Count reset' : 'Question deleted';
  }
  return `${formatCount(questionCount, 'question')} ${kind === 'reset' ? 'reset' : 'deleted'}`;
}

/** Returns whether the clock has reached `expiresAt`. Timers pause while the app is suspended. */
function useExpiry(expiresAt: Timestamp): boolean {
  const {clock} = useServiceContext();
  const [isExpired, setIsExpired] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function checkExpiry() {
      clearTimeout(timer);
      const remainingMs = expiresAt - clock.getTime();
      if (remainingMs > 0) {
        timer = setTimeout(checkExpiry, remainingMs);
      } else {
        setIsExpired(true);
      }
    }
    checkExpiry();
    const unsubscribe = subscribeToForeground(checkExpiry);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, expiresAt]);

  return isExpired;
}
