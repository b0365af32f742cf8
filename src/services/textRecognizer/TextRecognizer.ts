export interface TextRecognizer {
  /** Returns the lines of text in the upright JPEG at `imageUri`; empty when there are none. */
  recognizeText: (imageUri: string) => Promise<string[]>;
}
