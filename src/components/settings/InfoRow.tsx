import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SecondaryText } from '../common/SecondaryText';

interface InfoRowProps {
  icon: string;
  title: string;
  description: string;
}

/** A row that aligns with `ListRow`, but cannot be pressed. */
export function InfoRow({ icon, title, description }: InfoRowProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View accessible style={styles.row}>
      <DecorativeIcon name={icon} color={colors.primary} />
      <View style={styles.text}>
        <Text variant="bodyLarge">{title}</Text>
        <SecondaryText>{description}</SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
