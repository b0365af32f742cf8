import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { SectionLabel } from '../common/SectionLabel';

/** A heading above cards that have the spacing of a list. */
export function CardSection({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <>
      <SectionLabel label={label} />
      <View style={styles.cards}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
});
