import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { Card } from './Card';
import { SecondaryText } from './SecondaryText';

const MAX_INLINE_VALUE_LENGTH = 60;

interface DetailRow {
  label: string;
  /** A row with an empty or null value is left out. */
  value: string | null;
}

/** A long value, such as a note, reads as a paragraph below its label. */
function LabeledValue({ label, value }: DetailRow): ReactNode {
  const isInline = (value ?? '').length <= MAX_INLINE_VALUE_LENGTH;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.row, isInline && styles.inlineRow]}
    >
      <SecondaryText variant="bodyMedium" style={isInline && styles.inlineLabel}>
        {label}
      </SecondaryText>
      <Text variant={isInline ? 'titleSmall' : 'bodyMedium'} style={isInline && styles.inlineValue}>
        {value}
      </Text>
    </View>
  );
}

/** A card of labels and values. */
export function DetailRows({ rows }: { rows: DetailRow[] }): ReactNode {
  const visibleRows = rows.filter((row) => row.value);
  if (visibleRows.length === 0) return null;

  return (
    <Card style={styles.card}>
      {visibleRows.map(({ label, value }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <LabeledValue label={label} value={value} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { gap: spacing.xs, paddingVertical: 10 },
  inlineRow: { flexDirection: 'row', gap: spacing.lg },
  inlineLabel: { maxWidth: '55%' },
  inlineValue: { flex: 1, textAlign: 'right' },
});
