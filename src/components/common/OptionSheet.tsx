import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import type { Option } from './Option';
import { SelectionMark } from './SelectionMark';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value;
  onChange: (value: Value) => void;
  onDismiss: () => void;
}

/** A sheet that picks one option and then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} isFullWidth onDismiss={onDismiss}>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          description={option.description}
          trailing={<SelectionMark isSelected={option.value === value} />}
          onPress={() => {
            onDismiss();
            onChange(option.value);
          }}
        />
      ))}
    </BottomSheet>
  );
}
