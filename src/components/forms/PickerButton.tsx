import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text, TouchableRipple } from 'react-native-paper';

import { COMPACT_FONT_SCALE, CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from '../common/DecorativeIcon';

interface PickerButtonProps {
  label: string;
  text: string | null;
  placeholder: string;
  icon: string;
  /** A second button, in place of `icon`. */
  action?: { icon: string; label: string; onPress: () => void };
  hasError?: boolean;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  action,
  hasError = false,
  onPress,
}: PickerButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const borderColor = hasError ? colors.error : colors.outline;

  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
      <TouchableRipple
        role="button"
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={styles.fill}
      >
        <View style={[styles.content, !action && styles.contentWithIcon]}>
          <Text
            variant="bodyLarge"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={[styles.text, text === null && { color: colors.onSurfaceVariant }]}
          >
            {text ?? placeholder}
          </Text>
          {!action && <DecorativeIcon name={icon} size={20} />}
        </View>
      </TouchableRipple>
      {action && (
        <IconButton
          icon={action.icon}
          size={22}
          iconColor={colors.primary}
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  content: {
    minHeight: CONTROL_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
  },
  contentWithIcon: { paddingRight: 10 },
  text: { flex: 1, fontSize: 15, lineHeight: 20 },
  action: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0 },
});
