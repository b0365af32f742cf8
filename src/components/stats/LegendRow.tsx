import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { SecondaryText } from '../common/SecondaryText';

interface LegendRowProps {
  color: string | undefined;
  label: string;
  value: string;
  share?: string;
}

/** One series of a chart. It is also that series' text for screen readers. */
export function LegendRow({ color, label, value, share }: LegendRowProps): ReactNode {
  const description = share === undefined ? value : `${value}, ${share}`;
  return (
    <View accessible aria-label={`${label}: ${description}`} style={styles.row}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="bodyMedium" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <Text variant="labelLarge">{value}</Text>
      {share !== undefined && <SecondaryText style={styles.share}>{share}</SecondaryText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3, marginRight: spacing.xs },
  label: { flex: 1 },
  share: { minWidth: 38, textAlign: 'right' },
});
