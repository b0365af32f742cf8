import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppButton } from '../common/AppButton';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SecondaryText } from '../common/SecondaryText';

interface ViewfinderMessageProps {
  icon: string;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Fills the viewfinder's area while there is no camera image. */
export function ViewfinderMessage({
  icon,
  title,
  message,
  action,
}: ViewfinderMessageProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={styles.content}
    >
      <DecorativeIcon name={icon} size={36} color={colors.accent} />
      <Text role="heading" variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      <SecondaryText style={styles.text}>{message}</SecondaryText>
      {action && <AppButton variant="contained-tonal" style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { textAlign: 'center', maxWidth: 300 },
  action: { minWidth: 120, marginTop: spacing.xs },
});
