import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { splitIntoChunks } from '../../utils/collections';
import { ChoiceChips } from '../common/ChoiceChips';
import { Field } from './Field';

type ChipGridProps<Value> = ComponentProps<typeof ChoiceChips<Value>> & {
  label: string;
  columnCount: number;
};

/** A labelled grid of equally wide chips, also in an incomplete last row. */
export function ChipGrid<Value>({
  label,
  columnCount,
  options,
  ...chipProps
}: ChipGridProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <View style={styles.grid}>
        {splitIntoChunks(options, columnCount).map((rowOptions, rowIndex) => (
          <View
            key={rowIndex}
            style={[styles.row, { width: `${(100 * rowOptions.length) / columnCount}%` }]}
          >
            <ChoiceChips layout="fill" options={rowOptions} {...chipProps} />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6, marginRight: -spacing.sm },
  row: { paddingRight: spacing.sm },
});
