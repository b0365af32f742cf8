import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Text } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DoubleTapGuard } from './DoubleTapGuard';

const MESSAGE_DURATION_MS = 5_000;
const ACTION_DURATION_MS = 8_000;

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface AppSnackbarProps {
  message: string;
  actions: SnackbarAction[];
  bottomOffset: number;
  onHeightChange: (height: number) => void;
  onDismiss: () => void;
}

/** Paper's Snackbar takes one action; finishing a roll offers two. */
export function AppSnackbar({
  message,
  actions,
  bottomOffset,
  onHeightChange,
  onDismiss,
}: AppSnackbarProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const durationMs = actions.length > 0 ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;

  useEffect(() => {
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onDismiss]);

  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.snackbar,
        { backgroundColor: colors.inverseSurface, bottom: Math.max(bottomOffset, insets.bottom) },
      ]}
    >
      <Text
        role="alert"
        variant="bodyMedium"
        style={[styles.message, { color: colors.inverseOnSurface }]}
      >
        {message}
      </Text>
      <DoubleTapGuard style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            compact
            textColor={colors.inversePrimary}
            contentStyle={styles.action}
            onPress={() => {
              onDismiss();
              onPress();
            }}
          >
            {label}
          </Button>
        ))}
      </DoubleTapGuard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingHorizontal: spacing.sm,
    paddingVertical: 14,
  },
  actions: { flexDirection: 'row' },
  action: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});
