import { memo, type ReactNode } from 'react';
import { Svg } from 'react-native-svg';
import { VictoryAxis, VictoryBar } from 'victory-native';

import { SPENDING_CATEGORIES, type MonthlySpending } from '../../domain/stats/monthlySpending';
import { stackSegments, type SpendingAxis } from '../../domain/stats/spendingScale';
import { useAppTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';

export const PLOT_HEIGHT = 148;
/** Leaves room for half of a tick label, and for enlarged segments above the axis maximum. */
const PLOT_PADDING = { top: 14, bottom: 8, right: 0 };
const BAR_WIDTH_RATIO = 0.66;
/** Relative to the axis maximum: about one point. */
const SEGMENT_GAP_RATIO = 0.008;

interface SpendingBarsProps {
  months: readonly MonthlySpending[];
  axis: SpendingAxis;
  width: number;
  axisWidth: number;
}

/** The axis and the bars. Memoized, because selecting a month changes neither. */
export const SpendingBars = memo(function SpendingBars({
  months,
  axis,
  width,
  axisWidth,
}: SpendingBarsProps): ReactNode {
  const { colors } = useAppTheme();
  const gapCents = axis.maxCents * SEGMENT_GAP_RATIO;
  const layout = {
    standalone: false,
    width,
    height: PLOT_HEIGHT,
    padding: { ...PLOT_PADDING, left: axisWidth },
  };
  const bars = stackSegments(months, axis.maxCents).map((segment) => ({
    x: segment.monthIndex + 0.5,
    y0: segment.startCents === 0 ? 0 : segment.startCents + gapCents,
    y: segment.endCents,
    color: colors.chartSeries[SPENDING_CATEGORIES.indexOf(segment.category)],
  }));

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <VictoryAxis
        {...layout}
        dependentAxis
        crossAxis={false}
        domain={[0, axis.maxCents]}
        tickValues={axis.tickCents}
        tickFormat={axis.tickLabels}
        style={{
          axis: { stroke: 'none' },
          grid: { stroke: colors.outlineVariant, strokeWidth: 0.5 },
          tickLabels: {
            fill: colors.onSurfaceVariant,
            fontFamily: fontFamilies.regular,
            fontSize: 11,
            padding: 4,
          },
        }}
      />
      <VictoryBar
        {...layout}
        data={bars}
        domain={{ x: [0, months.length], y: [0, axis.maxCents] }}
        barWidth={((width - axisWidth) / months.length) * BAR_WIDTH_RATIO}
        cornerRadius={{ top: 2, bottom: 2 }}
        style={{ data: { fill: ({ datum }) => datum.color, stroke: 'none' } }}
      />
    </Svg>
  );
});
