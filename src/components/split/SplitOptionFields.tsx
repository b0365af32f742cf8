import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ASPECT_RATIOS,
  PIECE_COUNTS,
  type SplitOptions,
} from '../../domain/split/computeCropRects';
import { MIN_TOUCH_SIZE, spacing } from '../../styles/metrics';
import { SegmentedControl } from '../common/SegmentedControl';
import { Field } from '../forms/Field';

interface OptionFieldProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SplitOptionFieldsProps {
  options: SplitOptions;
  onChange: (options: SplitOptions) => void;
}

function OptionField<Value>({ values, ...controlProps }: OptionFieldProps<Value>): ReactNode {
  const options = values.map((value) => ({ value, label: String(value) }));
  return (
    <View style={{ flexGrow: values.length, flexBasis: values.length * MIN_TOUCH_SIZE }}>
      <Field label={controlProps.label}>
        <SegmentedControl options={options} {...controlProps} />
      </Field>
    </View>
  );
}

export function SplitOptionFields({ options, onChange }: SplitOptionFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <OptionField
        label={t('split.pieceCount')}
        values={PIECE_COUNTS}
        value={options.pieceCount}
        onChange={(pieceCount) => onChange({ ...options, pieceCount })}
      />
      <OptionField
        label={t('split.aspectRatio')}
        values={ASPECT_RATIOS}
        value={options.aspectRatio}
        onChange={(aspectRatio) => onChange({ ...options, aspectRatio })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
