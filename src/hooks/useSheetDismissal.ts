import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a function that calls `closeSheet`, asking first when `form` has unsaved input. */
export function useSheetDismissal<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  closeSheet: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  return async () => {
    if (!isDirty || (await confirmDiscard())) closeSheet();
  };
}
