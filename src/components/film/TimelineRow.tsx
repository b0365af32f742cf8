import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from 'react-native-paper';

import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SecondaryText } from '../common/SecondaryText';
import { SelectionMark } from '../common/SelectionMark';

interface TimelineRowProps {
  title: string;
  detail: string;
  isReached: boolean;
  /** The state of the line to the next row; undefined on the last row. */
  isNextReached?: boolean;
  onChangeDate?: () => void;
}

export function TimelineRow({
  title,
  detail,
  isReached,
  isNextReached,
  onChangeDate,
}: TimelineRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLast = isNextReached === undefined;
  const lineColor = isNextReached ? colors.primary : colors.outlineVariant;

  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <SelectionMark isSelected={isReached} />
        {!isLast && <View style={[styles.line, { backgroundColor: lineColor }]} />}
      </View>
      <View
        accessible
        aria-label={`${title}: ${isReached ? detail : t('film.detail.notYet')}`}
        style={[styles.text, !isLast && styles.textAboveNext]}
      >
        <Text variant="labelLarge" style={!isReached && { color: colors.onSurfaceVariant }}>
          {title}
        </Text>
        {isReached && detail !== '' && <SecondaryText>{detail}</SecondaryText>}
      </View>
      {isReached && onChangeDate && (
        <IconButton
          icon="calendar-edit-outline"
          size={20}
          accessibilityLabel={t('film.detail.changeDate', { step: title })}
          onPress={onChangeDate}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  text: { flex: 1, paddingTop: 2 },
  textAboveNext: { paddingBottom: spacing.lg },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0 },
});
