import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { MonthlySpending } from '../../domain/stats/monthlySpending';
import { computeSpendingAxis } from '../../domain/stats/spendingScale';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCalendarDate } from '../../i18n/dateFormats';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { radius, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { CHART_CARD_PADDING } from './ChartCard';
import { PLOT_HEIGHT, SpendingBars } from './SpendingBars';

const TICK_CHARACTER_WIDTH = 7;
/** In a narrower column, the Chinese labels 10, 11 and 12 would touch. */
const MIN_COLUMN_WIDTH = 18;

interface SpendingChartProps {
  months: readonly MonthlySpending[];
  selectedIndex: number;
  onSelect: (monthIndex: number) => void;
}

/** Each month is a button below the drawing, with that month's figures as its label. */
export function SpendingChart({ months, selectedIndex, onSelect }: SpendingChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatPrice } = useFormatters();
  const settings = useAppSelector(selectSettings);
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CHART_CARD_PADDING);
  const axis = useMemo(() => computeSpendingAxis(months, settings), [months, settings]);
  const maxLabelLength = Math.max(...axis.tickLabels.map((label) => label.length));
  const axisWidth = maxLabelLength * TICK_CHARACTER_WIDTH + spacing.sm;
  const isNarrow = (width - axisWidth) / months.length < MIN_COLUMN_WIDTH;

  function describeMonth({ month, totalCents, centsByCategory }: MonthlySpending): string {
    return t('stats.spending.monthSummary', {
      month: formatCalendarDate(month, 'monthAndYear', settings.language),
      total: formatPrice(totalCents),
      film: formatPrice(centsByCategory.film),
      gear: formatPrice(centsByCategory.gear),
      developing: formatPrice(centsByCategory.developing),
    });
  }

  return (
    <View>
      <View style={[styles.columns, { marginLeft: axisWidth }]}>
        {months.map((spending, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Pressable
              key={spending.month}
              role="button"
              aria-label={describeMonth(spending)}
              aria-selected={isSelected}
              onPress={() => onSelect(index)}
              style={({ pressed }) => [
                styles.column,
                (isSelected || pressed) && { backgroundColor: colors.primaryContainer },
              ]}
            >
              <Text
                variant={isSelected ? 'labelMedium' : 'bodySmall'}
                allowFontScaling={false}
                style={[
                  styles.monthLabel,
                  isNarrow && styles.narrowMonthLabel,
                  { color: isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant },
                ]}
              >
                {formatCalendarDate(spending.month, 'narrowMonth', settings.language)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <View aria-hidden style={styles.drawing}>
        <SpendingBars months={months} axis={axis} width={width} axisWidth={axisWidth} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: PLOT_HEIGHT - spacing.xs,
    paddingBottom: spacing.xs,
    borderRadius: radius.badge,
  },
  monthLabel: { fontSize: 11, lineHeight: 16 },
  narrowMonthLabel: { fontSize: 10 },
  drawing: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
