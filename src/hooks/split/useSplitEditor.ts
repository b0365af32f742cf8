import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import {
  computeCropRects,
  type CropRect,
  type SplitOptions,
} from '../../domain/split/computeCropRects';
import type { SplitSource } from '../../services/images/openSplitSource';
import { useActionRunner } from '../useActionRunner';

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed' | 'denied';

interface SplitEditorState {
  options: SplitOptions;
  rects: CropRect[];
  saveStatus: SaveStatus;
  /** The first `savedCount` of `rects` are in the photo library. */
  savedCount: number;
  /** Whether a piece is being saved or shared. */
  isExporting: boolean;
  changeOptions: (options: SplitOptions) => void;
  savePieces: () => Promise<void>;
  sharePiece: (rect: CropRect) => Promise<void>;
}

export function useSplitEditor(source: SplitSource): SplitEditorState {
  const { t } = useTranslation();
  const { images, photoLibrary, playHaptic } = useServices();
  const showSnackbar = useShowSnackbar();
  const { runAction, isRunning } = useActionRunner();
  const [options, setOptions] = useState(source.defaultOptions);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');
  const [savedCount, setSavedCount] = useState(0);
  const rects = computeCropRects({ ...source.size, ...options });

  // Leaving closes `source`, which would abort the save.
  usePreventRemove(saveStatus === 'saving', () => showSnackbar(t('split.stillSaving')));

  const changeOptions = (nextOptions: SplitOptions): void => {
    if (isRunning) return;
    setOptions(nextOptions);
    const nextRects = computeCropRects({ ...source.size, ...nextOptions });
    if (nextOptions.aspectRatio !== options.aspectRatio || nextRects.length !== rects.length) {
      setSaveStatus('idle');
      setSavedCount(0);
    }
  };

  /** Stops at the first failure and resumes there, so that the library keeps the order. */
  const saveRemainingPieces = async (): Promise<void> => {
    setSaveStatus('saving');
    try {
      for (const rect of rects.slice(savedCount)) {
        await photoLibrary.saveImage(await source.writePiece(rect));
        setSavedCount((count) => count + 1);
      }
      setSaveStatus('saved');
      playHaptic('success');
    } catch {
      setSaveStatus('failed');
      playHaptic('error');
    }
  };

  const savePieces = (): Promise<void> =>
    runAction(async () => {
      const permission = await photoLibrary.requestPermission();
      if (permission === 'granted') await saveRemainingPieces();
      else setSaveStatus('denied');
    });

  const sharePiece = (rect: CropRect): Promise<void> =>
    runAction(async () => images.shareImage(await source.writePiece(rect)), t('split.shareFailed'));

  return {
    options,
    rects,
    saveStatus,
    savedCount,
    isExporting: isRunning,
    changeOptions,
    savePieces,
    sharePiece,
  };
}
