import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filmStocks } from '../../catalog/filmCatalog';
import { useServices } from '../../context/ServicesContext';
import { MAX_SPREADSHEET_BYTES } from '../../domain/limits';
import { decodeSpreadsheet } from '../../domain/spreadsheet/decodeSpreadsheet';
import {
  isCellError,
  type FileError,
  type FilmCsvOptions,
  type FilmCsvResult,
} from '../../domain/spreadsheet/importTypes';
import { parseFilmCsv } from '../../domain/spreadsheet/parseFilmCsv';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { useActionRunner } from '../useActionRunner';

export interface Spreadsheet {
  initialResult: FilmCsvResult;
  parseWithOptions: (options: FilmCsvOptions) => FilmCsvResult;
}

export interface SpreadsheetSource {
  /** The pasted cells or the picked file, or the reason why they were refused. */
  content: Spreadsheet | FileError | null;
  isPasting: boolean;
  isPicking: boolean;
  pasteCells: () => Promise<void>;
  pickFile: () => Promise<void>;
  clearContent: () => void;
}

export function useSpreadsheetSource(): SpreadsheetSource {
  const { t } = useTranslation();
  const { files, getNow, readClipboardText } = useServices();
  const { currency } = useAppSelector(selectSettings);
  const pasteRunner = useActionRunner();
  const pickRunner = useActionRunner();
  const [content, setContent] = useState<SpreadsheetSource['content']>(null);

  function parseText(text: string): Spreadsheet | FileError {
    const parseWithOptions = (options: FilmCsvOptions): FilmCsvResult =>
      parseFilmCsv(text, filmStocks, getNow(), { currency, ...options });
    const initialResult = parseWithOptions({});
    const [error] = initialResult.errors;
    return error && !isCellError(error) ? error : { initialResult, parseWithOptions };
  }

  async function readClipboard(): Promise<void> {
    setContent(parseText(await readClipboardText()));
  }

  async function readFile(): Promise<void> {
    const file = await files.pickFile();
    if (!file) return;
    if (file.sizeBytes > MAX_SPREADSHEET_BYTES) {
      setContent({ cause: 'tooLarge' });
      return;
    }
    const decoded = decodeSpreadsheet(await file.readBytes());
    setContent('cause' in decoded ? decoded : parseText(decoded.text));
  }

  return {
    content,
    isPasting: pasteRunner.isRunning,
    isPicking: pickRunner.isRunning,
    pasteCells: () => pasteRunner.runAction(readClipboard, t('spreadsheet.start.pasteFailed')),
    pickFile: () => pickRunner.runAction(readFile, t('spreadsheet.start.readFailed')),
    clearContent: () => setContent(null),
  };
}
