import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { getToneColors, type Tone } from '../../styles/tones';
import { DecorativeIcon } from './DecorativeIcon';

const ICON_BY_TONE: Record<Tone, string> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A tinted banner. */
export function Notice({ message, tone = 'primary', action }: NoticeProps): ReactNode {
  const { background, text } = getToneColors(useAppTheme().colors, tone);
  // Information is read in its turn; a result or a problem is announced.
  useAnnouncement(tone === 'primary' || tone === 'neutral' ? null : message);

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.row}>
        <DecorativeIcon name={ICON_BY_TONE[tone]} size={18} color={text} />
        <Text variant="bodySmall" style={[styles.message, { color: text }]}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          textColor={text}
          onPress={() => action.onPress()}
          style={styles.action}
          contentStyle={styles.actionContent}
        >
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  message: { flex: 1 },
  action: { alignSelf: 'flex-end', marginTop: -spacing.sm },
  actionContent: { minHeight: MIN_TOUCH_SIZE },
});
