import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useActionRunner } from './useActionRunner';
import { useConfirmDiscard } from './useConfirmDiscard';

export interface FormSubmit {
  submitForm: () => Promise<void>;
  isSaving: boolean;
}

/**
 * Submits a screen's form once, and asks before the user leaves it with unsaved changes. When
 * `saveValues` rejects, the form keeps its input. `leaveScreen` runs after a successful save,
 * and `discardForm` leaves without asking.
 */
export function useFormSubmit<Input extends FieldValues, Output, Result>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<Result>,
  leaveScreen?: (result: Result) => void,
): FormSubmit & { discardForm: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { runAction, isRunning } = useActionRunner();
  const { isDirty } = useFormState({ control: form.control });
  const isClosing = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isClosing.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  const saveOnce = (values: Output): Promise<void> =>
    runAction(async () => {
      // The screen still receives taps during its closing transition.
      if (isClosing.current) return;
      const result = await saveValues(values);
      isClosing.current = true;
      if (leaveScreen) leaveScreen(result);
      else navigation.goBack();
    });

  return {
    submitForm: async () => {
      await form.handleSubmit(saveOnce)();
    },
    isSaving: isRunning,
    discardForm: () => {
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
