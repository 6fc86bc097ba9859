export interface SharedFile {
  /** Under `FileStorage.cacheDirectory`. The recipient sees the last path segment as the name. */
  path: string;
  mimeType: string;
}

export interface EmailDraft {
  subject: string;
  body: string;
  attachment: SharedFile;
}

export interface ShareService {
  /** Opens the share sheet. Android cannot always report a cancellation. */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
  /** Writes to Downloads where the system allows it; otherwise the user chooses the location. */
  saveFile(file: SharedFile): Promise<'savedToDownloads' | 'savedToChosenLocation' | 'cancelled'>;
  composeEmail(draft: EmailDraft): Promise<'opened' | 'noMailApp'>;
}
