/** `files` offers PDFs and images. */
export type FileSource = 'camera' | 'photos' | 'files';

export interface PickedFile {
  /** The copy's name in `FileStorage`. */
  name: string;
  originalName: string;
  sizeBytes: number;
  /** The type that the system reports. It may disagree with the file's content. */
  mimeType: string;
}

export type PickResult = { status: 'picked'; file: PickedFile } | { status: 'camera_denied' };

export interface FilePicker {
  /** Copies the user's selection into `FileStorage` as `name`. Returns null if the user cancels. */
  pick(source: FileSource, name: string): Promise<PickResult | null>;
}
