import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Portal } from 'react-native-paper';

import { ModalBackground } from '../components/common/ModalBackground';
import { useRequiredContext } from './useRequiredContext';

const OverlayContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders sheets and menus above `children`, where they can use the providers above this host. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayContext value={setOverlayCount}>
      <Portal.Host>
        <ModalBackground isCovered={overlayCount > 0}>{children}</ModalBackground>
      </Portal.Host>
    </OverlayContext>
  );
}

/** Hides the screens from screen readers while the caller's sheet or menu is open. */
export function useModalOverlay(isOpen: boolean): void {
  const setOverlayCount = useRequiredContext(OverlayContext, 'OverlayContext');
  useEffect(() => {
    if (!isOpen) return undefined;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isOpen, setOverlayCount]);
}
