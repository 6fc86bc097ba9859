/** Paths are absolute, without a scheme or percent-encoding. A target's parent must exist. */
export interface FileStorage {
  /** Persistent storage for the database and the images. */
  readonly dataDirectory: string;
  /** Storage that the system may clear. Android shares files only from here. */
  readonly cacheDirectory: string;
  /** Returns a URI that an image component can load. */
  getFileUri(path: string): string;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** `targetPath` must not exist. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** `targetPath` must not exist. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the files and directories directly inside `path`. */
  listDirectory(path: string): Promise<string[]>;
  getFreeByteCount(): Promise<number>;
}
