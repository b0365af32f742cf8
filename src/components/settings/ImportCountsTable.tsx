import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { RECORD_LISTS } from '../../domain/backup/backup';
import { CHANGE_KINDS, type ImportCounts } from '../../domain/backup/previewImport';
import { COMPACT_FONT_SCALE } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SecondaryText } from '../common/SecondaryText';

const COLOR_BY_KIND = { added: 'success', changed: 'primary', removed: 'error' } as const;

/** What an import adds, changes and removes. A list that stays the same has no row. */
export function ImportCountsTable({ counts }: { counts: ImportCounts }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const lists = RECORD_LISTS.filter((list) => CHANGE_KINDS.some((kind) => counts[list][kind] > 0));
  if (lists.length === 0) return <Text variant="titleSmall">{t('backup.import.noChanges')}</Text>;

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {CHANGE_KINDS.map((kind) => (
          <SecondaryText
            key={kind}
            variant="labelMedium"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.cell}
          >
            {t(`backup.import.${kind}`)}
          </SecondaryText>
        ))}
      </View>
      {lists.map((list) => {
        const label = t(`backup.lists.${list}`);
        const summary = t('backup.import.rowSummary', { list: label, ...counts[list] });
        return (
          <View key={list} accessible aria-label={summary} style={styles.row}>
            <Text variant="titleSmall" style={styles.label}>
              {label}
            </Text>
            {CHANGE_KINDS.map((kind) => {
              const count = counts[list][kind];
              const color = colors[count > 0 ? COLOR_BY_KIND[kind] : 'onSurfaceVariant'];
              return (
                <Text
                  key={kind}
                  variant="headlineMedium"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={[styles.cell, { color }]}
                >
                  {count > 0 ? count : '–'}
                </Text>
              );
            })}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1.3 },
  cell: { flex: 1, textAlign: 'center' },
});
