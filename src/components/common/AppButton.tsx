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
import { DecorativeIcon } from './DecorativeIcon';

/** The outlined button adds its border to the height. */
const CONTENT_HEIGHTS = {
  contained: CONTROL_HEIGHT,
  outlined: CONTROL_HEIGHT - 2,
  'contained-tonal': MIN_TOUCH_SIZE,
  text: MIN_TOUCH_SIZE,
};

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_HEIGHTS;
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
      icon={icon && (({ color }) => <DecorativeIcon name={icon} size={20} color={color} />)}
      loading={isLoading}
      disabled={isDisabled}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      theme={
        isDestructive ? { colors: { primary: colors.error, onPrimary: colors.onError } } : undefined
      }
      style={[styles.button, style]}
      contentStyle={{ minHeight: CONTENT_HEIGHTS[variant] }}
      labelStyle={[isLarge && styles.largeLabel, !hasIcon && styles.labelWithoutIcon]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
  largeLabel: { fontSize: 15 },
  labelWithoutIcon: { marginHorizontal: spacing.md + 2 },
});
