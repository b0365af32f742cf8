import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import type { Option } from './Option';

const TRACK_PADDING = 3;
const MAX_NARROW_CHARACTER_COUNT = 32;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. It scrolls sideways when the labels do not fit. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  const characterCount = options.reduce((sum, option) => sum + option.label.length, 0);
  const isCondensed = useIsNarrowScreen() && characterCount > MAX_NARROW_CHARACTER_COUNT;
  const thumbStyle = {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.cardShadow}`,
  };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <TouchableRipple
              key={option.label}
              borderless
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <View style={[styles.thumb, isSelected && thumbStyle]}>
                <Text
                  variant={isSelected ? 'labelLarge' : 'titleSmall'}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={[
                    isCondensed ? styles.condensedLabel : styles.label,
                    { color: isSelected ? colors.primary : colors.onSurfaceVariant },
                  ]}
                >
                  {option.label}
                </Text>
              </View>
            </TouchableRipple>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control + TRACK_PADDING, overflow: 'hidden' },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: TRACK_PADDING,
    borderRadius: radius.control + TRACK_PADDING,
  },
  thumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radius.control,
  },
  label: { fontSize: 13 },
  condensedLabel: { fontSize: 12 },
});
