import {generateId} from '../database/generateId';
import {selectImageUris} from '../database/questionRepository';
import type {QuestionImageUris} from '../types/library';
import type {ServiceContext} from './ServiceContext';

/** All question images lie directly in this subdirectory of the data directory. */
export const IMAGE_DIRECTORY = 'images';

/** `uri` is a value of an image column: a path relative to the data directory. */
export function getStoredImagePath({fileStorage}: ServiceContext, uri: string): string {
  return `${fileStorage.dataDirectory}/${uri}`;
}

/** Returns the URI from which an image component loads the stored image `uri`. */
export function getStoredImageUri(context: ServiceContext, uri: string): string {
  return context.fileStorage.getFileUri(getStoredImagePath(context, uri));
}

export function readStoredImage(context: ServiceContext, uri: string): Promise<string> {
  return context.fileStorage.readBase64(getStoredImagePath(context, uri));
}

export function createImageDirectory(context: ServiceContext): Promise<void> {
  return context.fileStorage.createDirectory(getStoredImagePath(context, IMAGE_DIRECTORY));
}

/** Returns an unused relative path. Names are never reused, because image caches key on the URI. */
export async function generateImageUri(
  {database}: ServiceContext,
  extension: 'jpg' | 'png',
): Promise<string> {
  return getImageUri(`${await generateId(database)}.${extension}`);
}

export function listImageUris(question: QuestionImageUris): string[] {
  const {imageUri, originalUri, thumbnailUri, maskUri} = question;
  return [imageUri, originalUri, thumbnailUri, maskUri].filter(uri => uri !== null);
}

/** Never rejects: a file that remains is an orphan, which a later launch deletes. */
export async function deleteStoredImages(
  context: ServiceContext,
  uris: readonly string[],
): Promise<void> {
  for (const uri of uris) {
    await context.fileStorage
      .deletePath(getStoredImagePath(context, uri))
      .catch(error => console.warn(`Failed to delete ${uri}:`, error));
  }
}

async function listImageFileNames(context: ServiceContext): Promise<string[]> {
  await createImageDirectory(context);
  return context.fileStorage.listDirectory(getStoredImagePath(context, IMAGE_DIRECTORY));
}

function getImageUri(fileName: string): string {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

/** Returns the relative path of every file in the image directory. */
export async function listStoredImages(context: ServiceContext): Promise<string[]> {
  return (await listImageFileNames(context)).map(getImageUri);
}

/**
 * Deletes the image files that no question refers to. It must not run during a save, which writes
 * files before rows. An empty question table may be a lost database, so it then deletes nothing.
 */
export async function deleteOrphanImages(context: ServiceContext): Promise<void> {
  const referencedUris = await selectImageUris(context.database, {kind: 'all'});
  if (referencedUris.length === 0) {
    return;
  }
  const referencedNames = new Set(referencedUris.map(uri => uri.slice(IMAGE_DIRECTORY.length + 1)));
  const orphanNames = (await listImageFileNames(context)).filter(
    name => !referencedNames.has(name),
  );
  await deleteStoredImages(context, orphanNames.map(getImageUri));
}
