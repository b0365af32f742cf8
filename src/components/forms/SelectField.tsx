import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { Option } from '../common/Option';
import { OptionSheet } from '../common/OptionSheet';
import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface SelectFieldProps extends FormFieldProps {
  options: readonly Option<string>[];
  /** The label of the null value. */
  emptyLabel: string;
}

/** Holds the value of one of `options`, or null. */
export function SelectField({
  name,
  label,
  hint,
  options,
  emptyLabel,
}: SelectFieldProps): ReactNode {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <Field label={label} hint={hint} errorKey={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={selectedOption?.label ?? null}
        placeholder={emptyLabel}
        icon="chevron-down"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title={label}
          options={[{ value: null, label: emptyLabel }, ...options]}
          value={field.value}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
