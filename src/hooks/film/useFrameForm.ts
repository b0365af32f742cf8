import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '../../context/SnackbarContext';
import { frameFormSchema, type Frame, type FrameEdit } from '../../domain/frames/frame';
import { deleteFrame, editFrame } from '../../store/frameThunks';
import { useAppDispatch } from '../../store/hooks';
import { useActionRunner } from '../useActionRunner';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { useFormSubmit, type FormSubmit } from '../useFormSubmit';

interface FrameForm extends FormSubmit {
  form: UseFormReturn<FrameEdit, unknown, FrameEdit>;
  requestDeletion: () => Promise<void>;
}

export function useFrameForm(frame: Frame): FrameForm {
  const { rollId, frameNumber, fNumber, exposureSeconds, lensId, note } = frame;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmDeletion = useConfirmDeletion();
  const showSnackbar = useShowSnackbar();
  const { runAction } = useActionRunner();

  const form = useForm({
    resolver: zodResolver(frameFormSchema),
    defaultValues: { fNumber, exposureSeconds, lensId, note },
  });
  const { discardForm, ...submit } = useFormSubmit(form, async (edit) => {
    await dispatch(editFrame(rollId, frameNumber, edit));
    showSnackbar(t('frames.saved', { frameNumber }));
  });

  const requestDeletion = (): Promise<void> =>
    runAction(async () => {
      const isConfirmed = await confirmDeletion(
        t('frames.deleteTitle', { frameNumber }),
        t('frames.deleteMessage'),
      );
      if (!isConfirmed) return;
      await dispatch(deleteFrame(rollId, frameNumber));
      discardForm();
      showSnackbar(t('frames.deleted', { frameNumber }));
    });

  return { form, requestDeletion, ...submit };
}
