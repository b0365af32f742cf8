import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { useSnackbarHeight } from '../../context/SnackbarContext';
import { SCREEN_MARGIN } from '../../styles/metrics';

/** The extended FAB of a list. It moves above the snackbar. */
export function AddFab({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const bottom = SCREEN_MARGIN + useSnackbarHeight();
  return (
    <FAB
      icon="plus"
      variant="tertiary"
      label={label}
      onPress={() => onPress()}
      style={[styles.fab, { bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', right: SCREEN_MARGIN },
});
