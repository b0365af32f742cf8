import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

interface CardButtonProps {
  label: string;
  /** Names the item for screen readers, since a list repeats the same button. */
  accessibilityLabel?: string;
  onPress: () => void;
}

/** The small tonal button of a list card. Unlike Paper's Button, it has no animated surface. */
export function CardButton({
  label,
  accessibilityLabel = label,
  onPress,
}: CardButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={{ color: colors.onPrimaryContainer }}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE + spacing.xs, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  pill: { paddingHorizontal: 14, paddingVertical: spacing.sm, borderRadius: radius.pill },
});
