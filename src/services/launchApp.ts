import {openDatabase} from '../database/openDatabase';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import type {ServiceContext} from './ServiceContext';
import {deleteOrphanImages} from './storedImages';
import {deleteTemporaryFiles} from './temporaryFiles';
import {expireUndoBatches} from './undo';

const CLEANUP_STEPS = [deleteTemporaryFiles, deleteOrphanImages, expireUndoBatches];

/** Opens the database and removes what an interrupted run left, before the user can write. */
export async function launchApp(adapters: PlatformAdapters): Promise<ServiceContext> {
  const context = {...adapters, database: await openDatabase(adapters.database)};
  for (const runStep of CLEANUP_STEPS) {
    // A full disk must not lock the user out of the questions; the next launch retries.
    await runStep(context).catch(error => console.warn('Launch cleanup failed:', error));
  }
  return context;
}
