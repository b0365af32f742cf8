import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { COMPACT_FONT_SCALE, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

const MAX_CHARACTERS_AT_FULL_SIZE = 15;

export interface KeyFigure {
  label: string;
  value: string;
  /** A figure with an action has the accent color. */
  onPress?: () => void;
}

/** A tab's figures, inside its `AppBar`. They wrap when they do not fit one line. */
export function KeyFigures({ figures }: { figures: KeyFigure[] }): ReactNode {
  const { colors } = useAppTheme();
  const characterCount = figures.reduce((sum, figure) => sum + figure.value.length, 0);
  const isNarrow = useIsNarrowScreen();
  const variant =
    isNarrow || characterCount > MAX_CHARACTERS_AT_FULL_SIZE ? 'headlineLarge' : 'displaySmall';

  return (
    <View style={[styles.row, isNarrow && figures.length > 2 && styles.narrowRow]}>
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
              numberOfLines={2}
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
            style={styles.figure}
          >
            {content}
          </TouchableRipple>
        ) : (
          <View key={label} accessible aria-label={accessibilityLabel} style={styles.figure}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg + spacing.xs },
  narrowRow: { columnGap: spacing.md, justifyContent: 'space-between' },
  figure: { maxWidth: '100%' },
  label: { textTransform: 'uppercase' },
});
