import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import {
  openSplitSource,
  type SplitSource,
  type SplitSourceError,
} from '../../services/images/openSplitSource';
import { useActionRunner } from '../useActionRunner';

interface SplitSourceState {
  source: SplitSource | null;
  sourceError: SplitSourceError | null;
  isOpening: boolean;
  chooseImage: () => Promise<void>;
}

/** Picks and opens the image to split. It is closed when it is replaced or the screen unmounts. */
export function useSplitSource(): SplitSourceState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { images } = useServices();
  const { runAction, isRunning } = useActionRunner();
  const [source, setSource] = useState<SplitSource | null>(null);
  const [sourceError, setSourceError] = useState<SplitSourceError | null>(null);

  useEffect(() => () => source?.close(), [source]);

  const chooseImage = (): Promise<void> =>
    runAction(async () => {
      const pickedImage = await images.pickImage();
      if (!pickedImage) return;
      // Two decoded images may not fit in memory.
      setSource(null);
      setSourceError(null);

      const result = await openSplitSource(images, pickedImage);
      if ('error' in result) setSourceError(result);
      else if (navigation.isFocused()) setSource(result);
      else result.close();
    }, t('split.pickFailed'));

  return { source, sourceError, isOpening: isRunning, chooseImage };
}
