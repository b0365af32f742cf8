import type { FileService, PickedFile, TextFile } from '../../src/services/files/FileService';

export class FakeFileService implements FileService {
  /** The result of the next `pickFile`; null means that the user cancels. */
  fileToPick: PickedFile | null = null;
  cancelsDirectoryPicker = false;
  readonly sharedFiles: TextFile[] = [];
  readonly savedFiles: TextFile[] = [];

  setFileToPick(name: string, content: string | Uint8Array): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.fileToPick = { name, sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  pickFile = async (): Promise<PickedFile | null> => this.fileToPick;

  shareTextFile = async (file: TextFile): Promise<void> => {
    this.sharedFiles.push(file);
  };

  saveTextFile = async (file: TextFile): Promise<boolean> => {
    if (this.cancelsDirectoryPicker) return false;
    this.savedFiles.push(file);
    return true;
  };
}
