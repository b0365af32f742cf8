import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { ChoiceDialog, type DialogContent } from '../components/common/ChoiceDialog';
import { ModalBackground } from '../components/common/ModalBackground';
import { useRequiredContext } from './useRequiredContext';

/** Shows a dialog and resolves to the value of the chosen option, or to null on cancel. */
type AskChoice = <Value>(content: DialogContent<Value>) => Promise<Value | null>;

interface Confirmation extends Omit<DialogContent<true>, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

const DialogContext = createContext<AskChoice | null>(null);

export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ReactNode>(null);

  const askChoice = useCallback<AskChoice>((content) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setDialog(
        <ChoiceDialog
          content={content}
          onChoose={(value) => {
            setDialog(null);
            resolve(value);
          }}
        />,
      );
    });
  }, []);

  return (
    <DialogContext value={askChoice}>
      <ModalBackground isCovered={dialog !== null}>{children}</ModalBackground>
      {dialog}
    </DialogContext>
  );
}

export function useAskChoice(): AskChoice {
  return useRequiredContext(DialogContext, 'DialogContext');
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const askChoice = useAskChoice();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...content }) => {
      const choices = [{ value: true, label: confirmLabel, isDestructive }];
      return (await askChoice({ ...content, choices })) ?? false;
    },
    [askChoice],
  );
}
