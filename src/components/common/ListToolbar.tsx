import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, spacing } from '../../styles/metrics';
import { SearchField } from './SearchField';

interface ListToolbarProps extends PropsWithChildren, ComponentProps<typeof SearchField> {
  /** `ToolbarMenu` elements, beside the search field. */
  menus?: ReactNode;
}

/** The search row above a list. `children` are the filters below it. */
export function ListToolbar({ menus, children, ...searchProps }: ListToolbarProps): ReactNode {
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField {...searchProps} />
        </View>
        {menus}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
});
