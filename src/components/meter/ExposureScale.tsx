import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import type { ExposureSolution } from '../../domain/exposure/equivalentExposures';
import { formatAperture, formatShutter } from '../../domain/exposure/exposureScales';
import type { Exposure } from '../../hooks/meter/useExposure';
import { radius, SCREEN_MARGIN } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';

const MIN_STOP_WIDTH = 50;
const TRACK_PADDING = 6;
const MAX_FONT_SCALE = 1.15;

interface ScaleStopProps {
  index: number;
  label: string;
  computedLabel: string;
  isShutter: boolean;
  isSelected: boolean;
  width: number;
  onSelect: (index: number) => void;
}

const ScaleStop = memo(function ScaleStop(props: ScaleStopProps): ReactNode {
  const { index, label, computedLabel, isShutter, isSelected, width, onSelect } = props;
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={isSelected}
      aria-label={`${label}, ${computedLabel}`}
      onPress={() => onSelect(index)}
      style={[styles.stop, { width }, isSelected && { backgroundColor: colors.accent }]}
    >
      <View style={styles.labels}>
        <Text
          variant="headlineMedium"
          allowFontScaling={false}
          style={[isShutter && styles.shutterLabel, isSelected && { color: colors.onAccent }]}
        >
          {label}
        </Text>
        <Text
          variant="bodySmall"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.computedLabel,
            { color: isSelected ? colors.onAccent : colors.onSurfaceVariant },
          ]}
        >
          {computedLabel}
        </Text>
      </View>
    </TouchableRipple>
  );
});

/** Fits an odd number of stops, so that none is cut off while the selected one is centered. */
function computeStopWidth(trackWidth: number): number {
  const maxCount = Math.floor(trackWidth / MIN_STOP_WIDTH);
  return trackWidth / (maxCount % 2 === 1 ? maxCount : maxCount - 1);
}

/** Every stop of the fixed setting, above the value that gives the same exposure. */
export function ExposureScale({ exposure }: { exposure: Exposure }): ReactNode {
  const { t } = useTranslation();
  const { priority, equivalents, fixedStop, selectStop } = exposure;
  const scrollView = useRef<ScrollView>(null);
  const trackWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const stopWidth = computeStopWidth(trackWidth);

  const selectedIndex = equivalents.findIndex(({ stop }) => stop === fixedStop);
  const selectedCenter = TRACK_PADDING + (selectedIndex + 0.5) * stopWidth;
  const x = Math.max(0, selectedCenter - trackWidth / 2);
  const stopCount = equivalents.length;
  const laidOutStopCount = useRef(0);

  // A new scale is positioned without animation after its layout; a new selection is animated.
  function positionNewScale(): void {
    laidOutStopCount.current = stopCount;
    scrollView.current?.scrollTo({ x, animated: false });
  }

  useEffect(() => {
    if (laidOutStopCount.current === stopCount) scrollView.current?.scrollTo({ x });
  }, [stopCount, x]);

  function formatComputedValue(solution: ExposureSolution | null): string {
    if (solution?.status !== 'inRange') return '—';
    return priority === 'aperture'
      ? formatShutter(solution.shutter.value)
      : formatAperture(solution.aperture.value);
  }

  return (
    <Card>
      <ScrollView
        ref={scrollView}
        horizontal
        role="radiogroup"
        aria-label={t('meter.equivalents')}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={positionNewScale}
        contentContainerStyle={styles.track}
      >
        {equivalents.map(({ stop, solution }) => (
          <ScaleStop
            key={stop.index}
            index={stop.index}
            label={priority === 'aperture' ? stop.label : formatShutter(stop.value)}
            computedLabel={formatComputedValue(solution)}
            isShutter={priority === 'shutter'}
            isSelected={stop === fixedStop}
            width={stopWidth}
            onSelect={selectStop}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING },
  stop: { height: 58, justifyContent: 'center', borderRadius: radius.control },
  labels: { alignItems: 'center' },
  shutterLabel: { fontSize: 17 },
  computedLabel: { fontSize: 12 },
});
