import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { COMPACT_FONT_SCALE, SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

const MAX_CHARACTERS_AT_FULL_SIZE = 15;

export interface KeyFigure {
  label: string;
  value: string;
  /** A figure with an action has the accent color. */
  onPress?: () => void;
}

/** A tab's figures, inside its `AppBar`. */
export function KeyFigures({ figures }: { figures: KeyFigure[] }): ReactNode {
  const { colors } = useAppTheme();
  const characterCount = figures.reduce((sum, figure) => sum + figure.value.length, 0);
  const variant = characterCount > MAX_CHARACTERS_AT_FULL_SIZE ? 'headlineLarge' : 'displaySmall';

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {figures.map(({ label, value, onPress }) => {
        const content = (
          <View>
            <Text
              variant={variant}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={{ color: onPress ? colors.accent : colors.onAppBar }}
            >
              {value}
            </Text>
            <Text
              variant="labelSmall"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[styles.label, { color: colors.appBarLabel }]}
            >
              {label}
            </Text>
          </View>
        );
        const accessibilityLabel = `${label}: ${value}`;
        return onPress ? (
          <TouchableRipple
            key={label}
            role="button"
            aria-label={accessibilityLabel}
            onPress={onPress}
          >
            {content}
          </TouchableRipple>
        ) : (
          <View key={label} accessible aria-label={accessibilityLabel}>
            {content}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_MARGIN },
  row: { gap: spacing.lg + spacing.xs, paddingHorizontal: SCREEN_MARGIN },
  label: { textTransform: 'uppercase' },
});
