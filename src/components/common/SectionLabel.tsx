import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/metrics';
import { SecondaryText } from './SecondaryText';

/** The uppercase heading of a group of cards. */
export function SectionLabel({ label }: { label: string }): ReactNode {
  return (
    <SecondaryText role="heading" variant="labelSmall" style={styles.label}>
      {label}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({
  label: { textTransform: 'uppercase', marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
