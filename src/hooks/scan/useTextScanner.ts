import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import { recognizePickedImage } from '../../services/textRecognizer/recognizePickedImage';
import { useCamera, type Camera } from '../camera/useCamera';
import { useActionRunner } from '../useActionRunner';

interface ScanHandlers {
  onLines: (lines: string[]) => void;
  /** Called when the capture, the picker or the recognizer fails. */
  onError: () => void;
}

export interface TextScanner {
  camera: Camera;
  isScanning: boolean;
  scanWithCamera: () => Promise<void>;
  scanPickedPhoto: () => Promise<void>;
}

/** Reads the text of a new or picked photo. No handler is called after the user leaves the screen. */
export function useTextScanner({ onLines, onError }: ScanHandlers): TextScanner {
  const navigation = useNavigation();
  const services = useServices();
  const camera = useCamera();
  const { runAction, isRunning } = useActionRunner();

  const readCapturedLines = async (): Promise<string[]> => {
    const { uri } = await camera.capturePhoto();
    return services.textRecognizer
      .recognizeText(uri)
      .finally(() => services.camera.deleteCapture(uri));
  };

  /** Resolves to null when the user cancels the picker. */
  const readPickedLines = async (): Promise<string[] | null> => {
    const pickedImage = await services.images.pickImage();
    return pickedImage && recognizePickedImage(services, pickedImage);
  };

  const runScan = (readLines: () => Promise<string[] | null>): Promise<void> =>
    runAction(async () => {
      try {
        const lines = await readLines();
        if (lines && navigation.isFocused()) onLines(lines);
      } catch {
        if (navigation.isFocused()) onError();
      }
    });

  return {
    camera,
    isScanning: isRunning,
    scanWithCamera: () => runScan(readCapturedLines),
    scanPickedPhoto: () => runScan(readPickedLines),
  };
}
