import type { FileService, PickedFile, TextFile } from '../../src/services/files/FileService';
import { downloadFile } from './downloadFile';

function convertBrowserFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pickFile(): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? convertBrowserFile(file) : null);
    };
    input.click();
  });
}

async function downloadTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), name);
}

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('Preview failure: files=failing'));
}

/** Picks through the browser's file chooser, and shares or saves as a download. */
export function createPreviewFileService(parameters: URLSearchParams): FileService {
  if (parameters.get('files') === 'failing') {
    return {
      pickFile: rejectOperation,
      shareTextFile: rejectOperation,
      saveTextFile: rejectOperation,
    };
  }
  return {
    pickFile,
    shareTextFile: downloadTextFile,
    saveTextFile: async (file) => {
      await downloadTextFile(file);
      return true;
    },
  };
}
