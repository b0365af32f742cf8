import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';

export const CHART_CARD_PADDING = spacing.lg;

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** A caption or a control, beside the title. */
  accessory: ReactNode;
}

export function ChartCard({ title, accessory, children }: ChartCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CHART_CARD_PADDING, paddingTop: spacing.md, gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
