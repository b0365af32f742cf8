import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';

import { createDeviceTextRecognizer } from '../../../services/textRecognizer/createDeviceTextRecognizer';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  TextRecognitionScript: { CHINESE: 'Chinese' },
  default: {
    recognize: jest.fn(async () => ({
      blocks: [
        { lines: [{ text: 'Kodak' }, { text: 'GOLD 200' }] },
        { lines: [{ text: '有效期至 2028-03' }] },
      ],
    })),
  },
}));
jest.mock('expo-text-extractor', () => {
  if (require('react-native').Platform.OS !== 'ios') {
    throw new Error("Cannot find native module 'ExpoTextExtractor'");
  }
  return { extractTextFromImage: async () => ['EXP 2026-08'] };
});

const IMAGE_URI = 'file:///cache/box.jpg';

function recognizeOn(platform: 'ios' | 'android'): Promise<string[]> {
  Platform.OS = platform;
  return createDeviceTextRecognizer().recognizeText(IMAGE_URI);
}

beforeEach(() => jest.clearAllMocks());

describe('createDeviceTextRecognizer', () => {
  it('returns the lines of every ML Kit block on Android', async () => {
    expect(await recognizeOn('android')).toEqual(['Kodak', 'GOLD 200', '有效期至 2028-03']);
  });

  it('selects the Chinese model on Android', async () => {
    await recognizeOn('android');

    expect(TextRecognition.recognize).toHaveBeenCalledWith(IMAGE_URI, 'Chinese');
  });

  it('uses the system recognizer instead of ML Kit on iOS', async () => {
    expect(await recognizeOn('ios')).toEqual(['EXP 2026-08']);
    expect(TextRecognition.recognize).not.toHaveBeenCalled();
  });
});
