import type { FileError } from './importTypes';

/** The first bytes of a ZIP archive (.xlsx, .ods, .numbers) and of an OLE file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function decodeSpreadsheet(bytes: Uint8Array): { text: string } | FileError {
  const isWorkbook = WORKBOOK_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) return { cause: 'workbook' };

  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { cause: 'notUtf8' };
  }
}
