import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../components/common/AppBar';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';

/** Replaces a screen whose record was deleted while the screen was in the stack. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<AppBar />}>
      <EmptyState
        illustration="search"
        title={t('common.missingTitle')}
        message={t('errors.recordMissing')}
        action={{ label: t('common.goBack'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
