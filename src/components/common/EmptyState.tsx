import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SHORT_SCREEN_HEIGHT, spacing } from '../../styles/metrics';
import { Illustration, type IllustrationName } from '../illustrations/Illustration';
import { AppButton } from './AppButton';
import { SecondaryText } from './SecondaryText';

interface EmptyStateAction {
  label: string;
  icon?: string;
  onPress: () => void;
}

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** Omits the illustration on a short screen, where it would push the actions out of view. */
  isBelowToolbar?: boolean;
}

/** An empty, no-results, error or permission state. It fills its parent. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
  isBelowToolbar = false,
}: EmptyStateProps): ReactNode {
  const isShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {!(isShort && isBelowToolbar) && (
        <Illustration name={illustration} size={isShort ? 112 : 170} />
      )}
      <Text role="heading" variant="headlineSmall" style={styles.text}>
        {title}
      </Text>
      <SecondaryText variant="bodyMedium" style={styles.text}>
        {message}
      </SecondaryText>
      <View style={styles.actions}>
        {action && <AppButton {...action} />}
        {secondaryAction && <AppButton variant="text" {...secondaryAction} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  text: { textAlign: 'center', maxWidth: 320 },
  actions: { minWidth: 220, marginTop: spacing.md, gap: spacing.sm },
});
