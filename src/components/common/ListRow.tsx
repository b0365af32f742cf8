import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from './DecorativeIcon';
import { SecondaryText } from './SecondaryText';

interface ListRowProps extends AccessibilityProps {
  title: string;
  description?: string;
  icon?: string;
  /** The current value, shown before `trailing`. */
  value?: string;
  /** A chevron by default; null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Reduces the height, for a menu. */
  isDense?: boolean;
  onPress: () => void;
}

/** A pressable row, for a settings card or a bottom sheet. */
export function ListRow({
  title,
  description,
  icon,
  value,
  trailing = <DecorativeIcon name="chevron-right" size={22} />,
  isDestructive = false,
  isDense = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple role="button" onPress={() => onPress()} {...accessibilityProps}>
      <View style={[styles.row, isDense && styles.denseRow]}>
        {icon !== undefined && (
          <DecorativeIcon name={icon} color={isDestructive ? colors.error : colors.primary} />
        )}
        <View style={styles.text}>
          <Text variant="bodyLarge" style={isDestructive && { color: colors.error }}>
            {title}
          </Text>
          {description ? <SecondaryText>{description}</SecondaryText> : null}
        </View>
        {value ? (
          <SecondaryText variant="bodyMedium" style={styles.value}>
            {value}
          </SecondaryText>
        ) : null}
        {trailing}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  denseRow: { minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
