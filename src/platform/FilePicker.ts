export interface FilePicker {
  /** Lets the user choose a ZIP file and copies it to `targetPath`. */
  pickZipFile(targetPath: string): Promise<'picked' | 'cancelled'>;
}
