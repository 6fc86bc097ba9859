import {generateId} from '../database/generateId';
import type {ServiceContext} from './ServiceContext';

function getTemporaryRoot({fileStorage}: ServiceContext): string {
  return `${fileStorage.cacheDirectory}/temporary`;
}

/** Creates an empty directory that lasts until the next launch, and returns its absolute path. */
export async function createTemporaryDirectory(context: ServiceContext): Promise<string> {
  const directory = `${getTemporaryRoot(context)}/${await generateId(context.database)}`;
  await context.fileStorage.createDirectory(directory);
  return directory;
}

/** Runs at launch, because another app may still read a shared file after the share sheet closes. */
export function deleteTemporaryFiles(context: ServiceContext): Promise<void> {
  return context.fileStorage.deletePath(getTemporaryRoot(context));
}
