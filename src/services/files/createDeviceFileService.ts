import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, PickedFile, TextFile } from './FileService';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectories into which the Expo libraries write, on both platforms. */
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];
const TEMPORARY_FILE_LIFETIME_MS = 10 * 60_000;
/** The directory picker rejects on cancel: the code of Android, then that of iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

function deleteIfPossible(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // A failed cleanup must not fail the import or the export. Each launch clears the cache again.
  }
}

function scheduleDeletion(entry: File | Directory): void {
  setTimeout(() => deleteIfPossible(entry), TEMPORARY_FILE_LIFETIME_MS);
}

async function pickFile(): Promise<PickedFile | null> {
  // Android providers mislabel JSON and CSV, so every type is offered.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;

  const cachedFile = new File(asset.uri);
  // An oversized file is never read.
  scheduleDeletion(cachedFile);
  return {
    name: asset.name,
    // `asset.size` is absent for some Android providers.
    sizeBytes: cachedFile.size,
    readBytes: () => cachedFile.bytes().finally(() => deleteIfPossible(cachedFile)),
  };
}

async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, String(Date.now()));
  try {
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(directory, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  } finally {
    // The receiving app can still be reading the file when the share sheet resolves.
    scheduleDeletion(directory);
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

/** iOS refuses a name that exists. An Android provider (`content:`) adds a number by itself. */
function findAvailableName(directory: Directory, name: string): string {
  if (directory.uri.startsWith('content:')) return name;
  let availableName = name;
  for (let copyNumber = 2; new File(directory, availableName).exists; copyNumber++) {
    availableName = name.replace(/(\.\w+)?$/, `-${copyNumber}$1`);
  }
  return availableName;
}

async function saveTextFile({ name, mimeType, text }: TextFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;

  const file = directory.createFile(findAvailableName(directory, name), mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A partial file would look like a finished export.
    deleteIfPossible(file);
    throw error;
  }
  return true;
}

/** Also deletes the temporary files that an earlier process left in the cache. */
export function createDeviceFileService(): FileService {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    deleteIfPossible(new Directory(Paths.cache, directoryName));
  }
  return { pickFile, shareTextFile, saveTextFile };
}
