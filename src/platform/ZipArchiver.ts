export interface ZipEntry {
  path: string;
  /** Uncompressed size. */
  byteCount: number;
}

export interface ZipArchiver {
  /** Stores the contents of `sourceDirectory` at the archive root. `archivePath` must not exist. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Lists files, not directories. Rejects for a file that is not a complete ZIP archive. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  extractArchive(archivePath: string, targetDirectory: string): Promise<void>;
}
