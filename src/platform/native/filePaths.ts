const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The file libraries strip the scheme themselves, but do not percent-decode. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
