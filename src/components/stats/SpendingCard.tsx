import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';

import { useServices } from '../../context/ServicesContext';
import { SPENDING_CATEGORIES, sumSpending } from '../../domain/stats/monthlySpending';
import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCalendarDate } from '../../i18n/dateFormats';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/selectors';
import { selectMonthlySpending } from '../../store/statsSelectors';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SecondaryText } from '../common/SecondaryText';
import { ChartCard } from './ChartCard';
import { LegendRow } from './LegendRow';
import { SpendingChart } from './SpendingChart';

/** A bar is narrower than a thumb, so two arrow buttons also select the month. */
export function SpendingCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatPrice } = useFormatters();
  const { playHaptic } = useServices();
  const { language } = useAppSelector(selectSettings);
  const months = useFocusedSelector(selectMonthlySpending);
  const lastIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const spending = months[selectedIndex];
  const caption = t('stats.spending.period', { amount: formatPrice(sumSpending(months)) });

  function selectMonth(monthIndex: number): void {
    playHaptic('selection');
    setSelectedIndex(monthIndex);
  }

  return (
    <ChartCard
      title={t('stats.spending.title')}
      accessory={<SecondaryText>{caption}</SecondaryText>}
    >
      <SpendingChart months={months} selectedIndex={selectedIndex} onSelect={selectMonth} />
      {spending && (
        <View style={[styles.panel, { backgroundColor: colors.background }]}>
          <View style={styles.monthRow}>
            <IconButton
              icon="chevron-left"
              accessibilityLabel={t('stats.spending.previousMonth')}
              disabled={selectedIndex === 0}
              onPress={() => selectMonth(selectedIndex - 1)}
              style={styles.arrow}
            />
            <View accessible aria-live="polite" style={styles.month}>
              <Text variant="titleSmall">
                {formatCalendarDate(spending.month, 'monthAndYear', language)}
              </Text>
              <Text variant="headlineMedium" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatPrice(spending.totalCents)}
              </Text>
            </View>
            <IconButton
              icon="chevron-right"
              accessibilityLabel={t('stats.spending.nextMonth')}
              disabled={selectedIndex === lastIndex}
              onPress={() => selectMonth(selectedIndex + 1)}
              style={styles.arrow}
            />
          </View>
          <View style={styles.legend}>
            {SPENDING_CATEGORIES.map((category, index) => (
              <LegendRow
                key={category}
                color={colors.chartSeries[index]}
                label={t(`stats.categories.${category}`)}
                value={formatPrice(spending.centsByCategory[category])}
              />
            ))}
          </View>
        </View>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.control },
  monthRow: { flexDirection: 'row', alignItems: 'center' },
  arrow: { margin: 0, width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.control },
  month: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  legend: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
