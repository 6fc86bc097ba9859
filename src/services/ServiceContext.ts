import type {AppDatabase} from '../database/AppDatabase';
import type {PlatformAdapters} from '../platform/PlatformAdapters';

/** The first parameter of every service: the platform adapters, with the database opened. */
export interface ServiceContext extends Omit<PlatformAdapters, 'database'> {
  database: AppDatabase;
}
