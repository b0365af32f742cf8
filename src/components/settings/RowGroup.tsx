import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';

const ICON_SIZE = 24;

/** A card of rows that have icons, with dividers that start at the rows' text. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { marginLeft: spacing.lg + ICON_SIZE + spacing.md },
});
