import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { ImportMode } from '../../domain/backup/planBackupImport';
import type { ImportPreview } from '../../domain/backup/previewImport';
import { useBackupFormatters } from '../../hooks/settings/useBackupFormatters';
import { radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';
import { SelectionMark } from '../common/SelectionMark';
import { ImportCountsTable } from './ImportCountsTable';

interface ImportModeCardProps {
  mode: ImportMode;
  preview: ImportPreview;
  selectedMode: ImportMode;
  onSelect: (mode: ImportMode) => void;
}

/** Merge or Replace, with its effect. A refused mode shows the reason and cannot be selected. */
export function ImportModeCard({
  mode,
  preview: { counts, violation },
  selectedMode,
  onSelect,
}: ImportModeCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatViolation } = useBackupFormatters();
  const isSelected = mode === selectedMode;

  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={isSelected}
      disabled={violation !== null}
      onPress={() => onSelect(mode)}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.outlineVariant }]}
    >
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.title}>
            <Text variant="titleMedium">{t(`backup.import.${mode}`)}</Text>
            {counts && <SecondaryText>{t(`backup.import.${mode}Hint`)}</SecondaryText>}
          </View>
          {counts && <SelectionMark isSelected={isSelected} />}
        </View>
        {counts && <ImportCountsTable counts={counts} />}
        {violation && <Notice tone="warning" message={formatViolation(violation)} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderRadius: radius.card },
  content: { padding: spacing.md, gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
