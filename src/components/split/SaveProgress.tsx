import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { SaveStatus } from '../../hooks/split/useSplitEditor';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { radius, spacing } from '../../styles/metrics';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';

interface SaveProgressProps {
  status: Exclude<SaveStatus, 'idle'>;
  savedCount: number;
  pieceCount: number;
}

/** The progress or the outcome of saving the pieces. */
export function SaveProgress({ status, savedCount, pieceCount }: SaveProgressProps): ReactNode {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const number = Math.min(savedCount + 1, pieceCount);

  switch (status) {
    case 'saving':
      return (
        <View style={styles.progress}>
          <SecondaryText aria-live="polite">
            {t('split.savingPiece', { number, pieceCount })}
          </SecondaryText>
          <View>
            <ProgressBar progress={savedCount / pieceCount} style={styles.bar} />
          </View>
        </View>
      );
    case 'saved':
      return <Notice tone="success" message={t('split.saved', { pieceCount })} />;
    case 'failed':
      return (
        <Notice
          tone="error"
          message={
            savedCount === 0
              ? t('split.nothingSaved')
              : t('split.partlySaved', { count: savedCount, number })
          }
        />
      );
    case 'denied':
      return (
        <Notice
          tone="warning"
          message={t('split.accessDenied')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      );
  }
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.xs },
  bar: { borderRadius: radius.pill },
});
