import type { TextRecognizer } from '../../src/services/textRecognizer/TextRecognizer';
import { FakeTextRecognizer } from '../../test/fakes/FakeTextRecognizer';

const LINES_BY_MODE: Record<string, string[]> = {
  none: [],
  partial: ['Kodak', 'PORTRA', '135-36', 'EXP 2026-08'],
  unknown: ['Northlight', '120', 'EXP 2028-03'],
};

/** Returns fixed lines for every image. Reads `text=none|partial|unknown|error`. */
export function createPreviewTextRecognizer(parameters: URLSearchParams): TextRecognizer {
  const mode = parameters.get('text') ?? '';
  const recognizer = new FakeTextRecognizer();
  recognizer.lines = LINES_BY_MODE[mode] ?? recognizer.lines;
  recognizer.failsToRecognize = mode === 'error';
  return recognizer;
}
