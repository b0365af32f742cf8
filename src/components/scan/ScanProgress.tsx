import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

/** Centered on the screen, so that it also shows when there is no viewfinder. */
export function ScanProgress(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  useAnnouncement(t('scan.reading'));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { backgroundColor: colors.backdrop }]}>
      <View style={[styles.panel, { backgroundColor: colors.raisedSurface }]}>
        <ActivityIndicator size="large" color={colors.accent} />
        <Text variant="titleSmall">{t('scan.reading')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  panel: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.card },
});
