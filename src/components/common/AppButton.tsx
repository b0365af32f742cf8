import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from 'react-native-paper';

import {
  COMPACT_FONT_SCALE,
  CONTROL_HEIGHT,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'contained' | 'contained-tonal' | 'outlined' | 'text';
  icon?: string;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  variant = 'contained',
  icon,
  accessibilityLabel = label,
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
  style,
}: AppButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const isLarge = variant === 'contained' || variant === 'outlined';
  const hasIcon = icon !== undefined || isLoading;

  return (
    <Button
      mode={variant}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      theme={
        isDestructive ? { colors: { primary: colors.error, onPrimary: colors.onError } } : undefined
      }
      style={[styles.button, style]}
      contentStyle={isLarge ? styles.largeContent : styles.content}
      labelStyle={[isLarge && styles.largeLabel, !hasIcon && styles.labelWithoutIcon]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
  content: { minHeight: MIN_TOUCH_SIZE },
  largeContent: { minHeight: CONTROL_HEIGHT },
  largeLabel: { fontSize: 15 },
  labelWithoutIcon: { marginHorizontal: spacing.md + 2 },
});
