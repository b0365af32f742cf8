import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileService } from '../../services/files/createDeviceFileService';
import type { TextFile } from '../../services/files/FileService';

/** The text of each file, by URI. */
const mockFiles = new Map<string, string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockEntry {
    uri: string;

    constructor(...segments: (string | MockEntry)[]) {
      this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }

    get exists() {
      return this.listUris().length > 0;
    }

    listUris() {
      return [...mockFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }

    delete() {
      this.listUris().forEach((uri) => mockFiles.delete(uri));
    }
  }

  class MockFile extends MockEntry {
    get size() {
      return mockFiles.get(this.uri)?.length;
    }

    async bytes() {
      return new TextEncoder().encode(mockFiles.get(this.uri));
    }

    write(text: string) {
      mockFiles.set(this.uri, text);
    }
  }

  class MockDirectory extends MockEntry {
    static pickDirectoryAsync = jest.fn();

    create() {}

    createFile(name: string) {
      const file = new MockFile(this, name);
      if (file.exists) throw new Error(`File ${file.uri} already exists`);
      mockFiles.set(file.uri, '');
      return file;
    }
  }

  return { File: MockFile, Directory: MockDirectory, Paths: { cache: 'file:///cache' } };
});

const TEXT_FILE: TextFile = { name: 'backup.json', mimeType: 'application/json', text: '{}' };
const pickDirectoryAsync = jest.mocked(Directory.pickDirectoryAsync);

/** The asset has no `size`, like that of some Android providers. */
function mockPickedDocument(text: string): void {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    const uri = 'file:///cache/DocumentPicker/copy.json';
    mockFiles.set(uri, text);
    return { canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
});

afterEach(() => jest.clearAllTimers());

describe('pickFile', () => {
  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createDeviceFileService().pickFile()).toBeNull();
  });

  it('takes the size from the copy', async () => {
    mockPickedDocument('12345');

    const file = await createDeviceFileService().pickFile();

    expect(file).toMatchObject({ name: 'backup.json', sizeBytes: 5 });
  });

  it('deletes the copy once it is read', async () => {
    mockPickedDocument('12345');
    const file = await createDeviceFileService().pickFile();

    expect(await file?.readBytes()).toHaveLength(5);
    expect(mockFiles.size).toBe(0);
  });

  it('deletes a copy that is never read', async () => {
    mockPickedDocument('12345');
    await createDeviceFileService().pickFile();

    jest.runAllTimers();

    expect(mockFiles.size).toBe(0);
  });
});

describe('shareTextFile', () => {
  it('keeps the file when the share sheet resolves', async () => {
    await createDeviceFileService().shareTextFile(TEXT_FILE);

    const [sharedUri] = jest.mocked(shareAsync).mock.lastCall!;
    expect(sharedUri).toMatch(/^file:.*\/backup\.json$/);
    expect(mockFiles.get(sharedUri)).toBe('{}');
  });

  it.each([
    ['after a timeout', () => jest.runAllTimers()],
    ['at the next launch', () => createDeviceFileService()],
  ])('deletes the file %s', async (_name, triggerCleanup) => {
    await createDeviceFileService().shareTextFile(TEXT_FILE);

    triggerCleanup();

    expect(mockFiles.size).toBe(0);
  });
});

describe('saveTextFile', () => {
  it.each(['file:///documents', 'content://storage/tree/primary'])(
    'writes into %s',
    async (uri) => {
      pickDirectoryAsync.mockResolvedValue(new Directory(uri));

      expect(await createDeviceFileService().saveTextFile(TEXT_FILE)).toBe(true);
      expect(mockFiles.get(`${uri}/backup.json`)).toBe('{}');
    },
  );

  it('numbers the file when its name exists on iOS', async () => {
    pickDirectoryAsync.mockResolvedValue(new Directory('file:///documents'));
    mockFiles.set('file:///documents/backup.json', 'earlier');

    await createDeviceFileService().saveTextFile(TEXT_FILE);

    expect(Object.fromEntries(mockFiles)).toEqual({
      'file:///documents/backup.json': 'earlier',
      'file:///documents/backup-2.json': '{}',
    });
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to false on %s',
    async (code) => {
      pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

      expect(await createDeviceFileService().saveTextFile(TEXT_FILE)).toBe(false);
    },
  );

  it('rejects on any other picker error', async () => {
    pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

    await expect(createDeviceFileService().saveTextFile(TEXT_FILE)).rejects.toThrow('No activity');
  });

  it('leaves no partial file when the write fails', async () => {
    pickDirectoryAsync.mockResolvedValue(new Directory('file:///documents'));
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('Disk full');
    });

    await expect(createDeviceFileService().saveTextFile(TEXT_FILE)).rejects.toThrow('Disk full');
    expect(mockFiles.size).toBe(0);
  });
});
