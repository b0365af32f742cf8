import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';

import type { TextRecognizer } from './TextRecognizer';

async function recognizeWithMlKit(imageUri: string): Promise<string[]> {
  // The Chinese model also reads Latin script.
  const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.CHINESE);
  return blocks.flatMap((block) => block.lines.map((line) => line.text));
}

async function recognizeWithVision(imageUri: string): Promise<string[]> {
  // This module throws on import on Android, where it is not linked.
  const textExtractor: typeof import('expo-text-extractor') = require('expo-text-extractor');
  return textExtractor.extractTextFromImage(imageUri);
}

/** ML Kit sends usage metrics, and only an Android app can give up its network access. */
export function createDeviceTextRecognizer(): TextRecognizer {
  return { recognizeText: Platform.OS === 'ios' ? recognizeWithVision : recognizeWithMlKit };
}
