import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card } from './Card';
import { SecondaryText } from './SecondaryText';

const CARD_PADDING = 10;

interface ItemCardProps extends AccessibilityProps {
  cover: ReactNode;
  title: string;
  subtitle?: string;
  badges?: ReactNode;
  /** Moves `badges` below the cover, where they have more width. */
  hasBadgeRow?: boolean;
  /** A figure or an icon; part of the pressable area. */
  trailing?: ReactNode;
  /** A button. It is a sibling of the pressable area, so that screen readers reach it. */
  action?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The card of every list: a cover, facts, and one control. */
export function ItemCard({
  cover,
  title,
  subtitle,
  badges,
  hasBadgeRow = false,
  trailing,
  action,
  isSelected = false,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ItemCardProps): ReactNode {
  const { colors } = useAppTheme();

  const badgeList = badges ? <View style={styles.badges}>{badges}</View> : null;
  const content = (
    <View style={styles.content}>
      <View style={styles.row}>
        {cover}
        <View style={styles.facts}>
          <Text variant="titleMedium" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <SecondaryText numberOfLines={2}>{subtitle}</SecondaryText> : null}
          {!hasBadgeRow && badgeList}
        </View>
        {trailing}
      </View>
      {hasBadgeRow && badgeList}
    </View>
  );

  return (
    <Card style={[styles.card, isSelected && { boxShadow: `0 0 0 2px ${colors.primary}` }]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          onPress={onPress}
          onLongPress={onLongPress}
          style={styles.main}
          {...accessibilityProps}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  content: { gap: spacing.xs, padding: CARD_PADDING },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
  action: { paddingRight: CARD_PADDING },
});
