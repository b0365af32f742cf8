export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Works once: the phone deletes its copy of the file after reading it. */
  readBytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export type ExportDestination = 'shareSheet' | 'directory';

export interface FileService {
  /** Resolves to null when the user cancels. Check `sizeBytes` before reading. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. It resolves the same way whether the user shares or cancels. */
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Asks for a directory and writes `file` into it. Resolves to false when the user cancels. */
  saveTextFile: (file: TextFile) => Promise<boolean>;
}
