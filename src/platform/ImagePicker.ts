export type PhotoPickResult =
  /** `paths` are temporary files that `FileStorage` can read; the caller deletes them. */
  | {status: 'picked'; paths: string[]}
  | {status: 'cancelled'}
  | {status: 'permissionDenied'}
  | {status: 'cameraUnavailable'};

export interface ImagePicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickPhotos(selectionLimit: number): Promise<PhotoPickResult>;
}
