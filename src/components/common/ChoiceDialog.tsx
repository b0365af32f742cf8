import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Text } from 'react-native-paper';

import { useIsSettled } from '../../hooks/useIsSettled';
import { radius, spacing } from '../../styles/metrics';
import { AppButton } from './AppButton';
import { DoubleTapGuard } from './DoubleTapGuard';
import { SecondaryText } from './SecondaryText';

const MAX_HEIGHT_RATIO = 0.8;

export interface DialogContent<Value> {
  title: string;
  message: string;
  choices: { value: Value; label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
}

interface ChoiceDialogProps<Value> {
  content: DialogContent<Value>;
  onChoose: (value: Value | null) => void;
}

export function ChoiceDialog<Value>({ content, onChoose }: ChoiceDialogProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { title, message, choices, cancelLabel = t('common.cancel') } = content;
  const isSettled = useIsSettled();
  // On iOS, Paper's Surface resolves a percentage against its own height.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  return (
    <Dialog
      visible
      dismissable={isSettled}
      dismissableBackButton
      onDismiss={() => onChoose(null)}
      style={[styles.dialog, { maxHeight }]}
    >
      <ScrollView testID="dialog" style={styles.scrollView} contentContainerStyle={styles.content}>
        <Text role="heading" variant="headlineSmall" numberOfLines={4}>
          {title}
        </Text>
        <SecondaryText variant="bodyMedium">{message}</SecondaryText>
        <DoubleTapGuard style={choices.length > 1 ? styles.stackedActions : styles.actions}>
          <AppButton variant="text" label={cancelLabel} onPress={() => onChoose(null)} />
          {choices.map(({ value, label, isDestructive }) => (
            <AppButton
              key={label}
              variant="text"
              label={label}
              isDestructive={isDestructive}
              onPress={() => onChoose(value)}
            />
          ))}
        </DoubleTapGuard>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.sheet },
  // Dialog gives its first child a top margin.
  scrollView: { marginTop: 0, flexGrow: 0 },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -spacing.md,
  },
  stackedActions: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    marginRight: -spacing.md,
  },
});
