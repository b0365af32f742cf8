import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  SCREEN_MARGIN,
  spacing,
} from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import type { Option } from './Option';

interface ChoiceChipsProps<Value> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onPress: (value: Value) => void;
  /** `wrap` breaks into lines, `scroll` runs to the screen's edges, `fill` divides one line. */
  layout?: 'wrap' | 'scroll' | 'fill';
  trailingIcon?: string;
}

export function ChoiceChips<Value>({
  options,
  selectedValues,
  onPress,
  layout = 'wrap',
  trailingIcon,
}: ChoiceChipsProps<Value>): ReactNode {
  const { colors } = useAppTheme();
  if (options.length === 0) return null;

  const chips = options.map(({ value, label, accessibilityLabel }) => {
    const isSelected = selectedValues.includes(value);
    const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
    const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
    const borderColor = isSelected ? colors.primary : colors.outlineVariant;
    return (
      <TouchableRipple
        key={label}
        borderless
        role="button"
        aria-label={accessibilityLabel}
        aria-selected={isSelected}
        onPress={() => onPress(value)}
        style={[
          styles.chip,
          layout === 'fill' && styles.fillingChip,
          { backgroundColor, borderColor },
        ]}
      >
        <View style={styles.chipContent}>
          <Text
            variant={isSelected ? 'labelLarge' : 'titleSmall'}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.label, { color }]}
          >
            {label}
          </Text>
          {trailingIcon !== undefined && (
            <DecorativeIcon name={trailingIcon} size={16} color={color} />
          )}
        </View>
      </TouchableRipple>
    );
  });

  return layout === 'scroll' ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {chips}
    </ScrollView>
  ) : (
    <View style={[styles.row, layout === 'wrap' && styles.wrappingRow]}>{chips}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { paddingHorizontal: SCREEN_MARGIN },
  chip: {
    height: MIN_TOUCH_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  fillingChip: { flex: 1, paddingHorizontal: 0 },
  chipContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
