import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Svg } from 'react-native-svg';
import { VictoryPie } from 'victory-native';

import { formatPercent } from '../../domain/gear/resale';
import type { Breakdown } from '../../domain/stats/breakdown';
import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SecondaryText } from '../common/SecondaryText';
import { LegendRow } from './LegendRow';

const DIAMETER = 116;
const RING_WIDTH = 20;
const GAP_DEGREES = 2;
/** Relative to the total. A thinner slice would disappear in the gaps. */
const MIN_SLICE_RATIO = 0.015;
const MIN_LEGEND_WIDTH = 176;

export type InventorySubject = 'film' | 'gear';

interface DonutChartProps<Key> {
  subject: InventorySubject;
  breakdown: Breakdown<Key>;
  getLabel: (key: Key) => string;
}

/** A ring and its legend. Screen readers skip the ring. */
export function DonutChart<Key>({ subject, breakdown, getLabel }: DonutChartProps<Key>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { slices, totalCount } = breakdown;
  const sliceColors = slices.map(({ key }, index) =>
    colors.chartSeries.at(key === null ? -1 : index),
  );

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.ring}>
        {totalCount === 0 ? (
          <View style={[styles.ring, styles.emptyRing, { borderColor: colors.surfaceVariant }]} />
        ) : (
          <Svg width={DIAMETER} height={DIAMETER}>
            <VictoryPie
              standalone={false}
              width={DIAMETER}
              height={DIAMETER}
              padding={0}
              innerRadius={DIAMETER / 2 - RING_WIDTH}
              padAngle={slices.length > 1 ? GAP_DEGREES : 0}
              labels={() => null}
              data={slices.map(({ count }, index) => ({
                y: Math.max(count, totalCount * MIN_SLICE_RATIO),
                color: sliceColors[index],
              }))}
              style={{ data: { fill: ({ datum }) => datum.color, stroke: 'none' } }}
            />
          </Svg>
        )}
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <Text variant="headlineLarge" allowFontScaling={false} style={styles.total}>
            {totalCount}
          </Text>
          <SecondaryText allowFontScaling={false} style={styles.totalCaption}>
            {t(`stats.breakdown.totalCaptions.${subject}`)}
          </SecondaryText>
        </View>
      </View>
      <View style={[styles.legend, { flexBasis: MIN_LEGEND_WIDTH * fontScale }]}>
        {totalCount === 0 && (
          <SecondaryText variant="bodyMedium" style={styles.emptyMessage}>
            {t(`stats.breakdown.emptyMessages.${subject}`)}
          </SecondaryText>
        )}
        {slices.map(({ key, count, percent }, index) => (
          <LegendRow
            key={index}
            color={sliceColors[index]}
            label={key === null ? t('stats.breakdown.other') : getLabel(key)}
            value={String(count)}
            share={percent === 0 ? '<1%' : formatPercent(percent)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.xs,
  },
  ring: { width: DIAMETER, height: DIAMETER, pointerEvents: 'none' },
  emptyRing: { borderWidth: RING_WIDTH, borderRadius: DIAMETER / 2 },
  center: { alignItems: 'center', justifyContent: 'center' },
  total: { marginVertical: -3 },
  totalCaption: { fontSize: 11, lineHeight: 16 },
  legend: { flexGrow: 1, flexShrink: 1 },
  emptyMessage: { textAlign: 'center' },
});
