import type { TextRecognizer } from '../../src/services/textRecognizer/TextRecognizer';

export class FakeTextRecognizer implements TextRecognizer {
  /** The result of every call, whatever the image shows. */
  lines = ['Kodak', 'PORTRA 400', '135-36', 'EXP 2026-08'];
  failsToRecognize = false;
  readonly recognizedUris: string[] = [];

  recognizeText = async (imageUri: string): Promise<string[]> => {
    this.recognizedUris.push(imageUri);
    if (this.failsToRecognize) throw new Error(`Text recognition failed for ${imageUri}`);
    return this.lines;
  };
}
