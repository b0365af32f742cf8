import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useActionRunner } from './useActionRunner';
import type { FormSubmit } from './useFormSubmit';
import { useSheetDismissal } from './useSheetDismissal';

/** Like `useFormSubmit`, for a form in a sheet. `dismissSheet` asks before it discards input. */
export function useSheetFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<unknown>,
  closeSheet: () => void,
): FormSubmit & { dismissSheet: () => Promise<void> } {
  const dismissSheet = useSheetDismissal(form, closeSheet);
  const { runAction, isRunning } = useActionRunner();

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
    dismissSheet,
  };
}
