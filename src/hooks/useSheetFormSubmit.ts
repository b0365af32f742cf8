import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useActionRunner } from './useActionRunner';
import { useConfirmDiscard } from './useConfirmDiscard';
import type { FormSubmit } from './useFormSubmit';

/** Like `useFormSubmit`, for a form in a sheet. `dismissSheet` asks before it discards input. */
export function useSheetFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
  closeSheet: () => void,
): FormSubmit & { dismissSheet: () => Promise<void> } {
  const confirmDiscard = useConfirmDiscard();
  const { runAction, isRunning } = useActionRunner();
  const { isDirty } = useFormState({ control: form.control });

  const saveAndClose = (values: Output): Promise<void> =>
    runAction(async () => {
      await saveValues(values);
      closeSheet();
    });

  return {
    submitForm: async () => {
      await form.handleSubmit(saveAndClose)();
    },
    isSaving: isRunning,
    dismissSheet: async () => {
      if (!isDirty || (await confirmDiscard())) closeSheet();
    },
  };
}
