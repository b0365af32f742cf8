import type { ParseKeys } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { SecondaryText } from '../common/SecondaryText';

/** A field reads and writes the value `name` of the enclosing `FormProvider`. */
export interface FormFieldProps {
  name: string;
  label: string;
  hint?: string | null;
}

interface FieldProps extends PropsWithChildren, Omit<FormFieldProps, 'name'> {
  /** A translation key, as the schemas give it. */
  errorKey?: string;
  /** Shortcuts, such as chips, below the control and its message. */
  accessory?: ReactNode;
}

/** A control with its label, and its error or hint. */
export function Field({ label, hint, errorKey, accessory, children }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const errorText = errorKey ? t(errorKey as ParseKeys) : null;
  useAnnouncement(errorText && `${label}: ${errorText}`);

  return (
    <View style={styles.field}>
      <SecondaryText variant="labelSmall" style={styles.label}>
        {label}
      </SecondaryText>
      {children}
      {errorKey ? (
        <Text role="alert" variant="bodySmall" style={{ color: colors.error }}>
          {errorText}
        </Text>
      ) : null}
      {hint && !errorKey ? <SecondaryText>{hint}</SecondaryText> : null}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, marginTop: spacing.xs },
  label: { textTransform: 'uppercase' },
});
