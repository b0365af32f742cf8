import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { AppButton } from '../common/AppButton';
import { DecorativeIcon } from '../common/DecorativeIcon';
import { SecondaryText } from '../common/SecondaryText';

/** On a shorter screen the viewfinder has room for the text only. */
const MIN_SCREEN_HEIGHT_FOR_ICON = 740;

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
  const isCompact = useWindowDimensions().height < MIN_SCREEN_HEIGHT_FOR_ICON;
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={styles.content}
    >
      {!isCompact && (
        <View style={[styles.disc, { backgroundColor: colors.surfaceVariant }]}>
          <DecorativeIcon name={icon} size={48} color={colors.accent} />
        </View>
      )}
      <Text
        role="heading"
        variant={isCompact ? 'titleMedium' : 'headlineSmall'}
        style={styles.text}
      >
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
  disc: { padding: spacing.lg + spacing.xs, marginBottom: spacing.sm, borderRadius: radius.pill },
  text: { textAlign: 'center', maxWidth: 300 },
  action: { minWidth: 120, marginTop: spacing.sm },
});
