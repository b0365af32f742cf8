import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, radius, spacing } from '../../styles/metrics';
import { DecorativeIcon } from './DecorativeIcon';
import { SecondaryText } from './SecondaryText';

interface CollapsibleHeaderProps {
  label: string;
  count: number;
  isCollapsed: boolean;
  onToggle: () => void;
}

export function CollapsibleHeader({
  label,
  count,
  isCollapsed,
  onToggle,
}: CollapsibleHeaderProps): ReactNode {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-expanded={!isCollapsed}
      onPress={onToggle}
      style={styles.header}
    >
      <View style={styles.row}>
        <SecondaryText
          variant="labelSmall"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.label}
        >
          {`${label} (${count})`}
        </SecondaryText>
        <DecorativeIcon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={20} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: radius.control },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  label: { flex: 1, textTransform: 'uppercase' },
});
