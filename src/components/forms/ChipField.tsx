import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ChoiceChips } from '../common/ChoiceChips';
import type { Option } from '../common/Option';
import { Field, type FormFieldProps } from './Field';

/** Holds the value of one of `options`. A tap on the selected chip sets it to null. */
export function ChipField({
  name,
  label,
  hint,
  options,
}: FormFieldProps & { options: readonly Option<string>[] }): ReactNode {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  return (
    <Field label={label} hint={hint} errorKey={fieldState.error?.message}>
      <ChoiceChips
        options={options}
        selectedValues={[field.value]}
        onPress={(value) => field.onChange(value === field.value ? null : value)}
      />
    </Field>
  );
}
