import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SplitSourceError } from '../../services/images/openSplitSource';
import { EmptyState } from '../common/EmptyState';

interface ChooseImagePromptProps {
  /** The reason why the previous choice did not open. */
  sourceError: SplitSourceError | null;
  onChooseImage: () => void;
}

export function ChooseImagePrompt({
  sourceError,
  onChooseImage,
}: ChooseImagePromptProps): ReactNode {
  const { t } = useTranslation();
  const action = { icon: 'image-outline', onPress: onChooseImage };

  if (!sourceError) {
    return (
      <EmptyState
        illustration="split"
        title={t('split.empty.title')}
        message={t('split.empty.message')}
        action={{ ...action, label: t('split.chooseImage') }}
      />
    );
  }

  const { error, size } = sourceError;
  return (
    <EmptyState
      illustration="error"
      title={t(`split.${error}.title`)}
      message={t(`split.${error}.message`, { ...size })}
      action={{ ...action, label: t('split.chooseAnotherImage') }}
    />
  );
}
