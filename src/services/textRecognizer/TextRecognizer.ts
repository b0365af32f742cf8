/** The long side, in pixels, to which an image is reduced before recognition. */
export const RECOGNITION_IMAGE_SIDE = 2000;

export interface TextRecognizer {
  /** Returns the lines of text in the upright JPEG at `imageUri`; empty when there are none. */
  recognizeText: (imageUri: string) => Promise<string[]>;
}
