import {openDatabase} from '../database/openDatabase';
import type {PlatformAdapters} from '../platform/PlatformAdapters';
import type {ServiceContext} from './ServiceContext';
import {deleteTemporaryFiles} from './temporaryFiles';

/** Opens the database and removes what an interrupted run left, before the user can write. */
export async function launchApp(adapters: PlatformAdapters): Promise<ServiceContext> {
  const context = {...adapters, database: await openDatabase(adapters.database)};
  await deleteTemporaryFiles(context);
  return context;
}
