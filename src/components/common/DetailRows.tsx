import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { Card } from './Card';
import { SecondaryText } from './SecondaryText';

export interface DetailRow {
  label: string;
  /** A row with an empty or null value is left out. */
  value: string | null;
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
          <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
            <SecondaryText variant="bodyMedium" style={styles.label}>
              {label}
            </SecondaryText>
            <Text variant="titleSmall" style={styles.value}>
              {value}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 10 },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
