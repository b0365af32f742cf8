import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';

export function NoCameraState({
  message,
  onAddCamera,
}: {
  message: string;
  onAddCamera: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="gear"
      title={t('film.load.noCameraTitle')}
      message={message}
      action={{ icon: 'plus', label: t('film.load.addCamera'), onPress: onAddCamera }}
    />
  );
}
