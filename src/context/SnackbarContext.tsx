import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { AppSnackbar, type SnackbarAction } from '../components/common/AppSnackbar';
import { useRequiredContext } from './useRequiredContext';

interface SnackbarControls {
  showSnackbar: (message: string, actions?: SnackbarAction[]) => void;
  setBottomOffset: (offset: number) => void;
  setSheetOffset: (offset: number | null) => void;
}

interface SnackbarContent {
  key: number;
  message: string;
  actions: SnackbarAction[];
}

const SnackbarContext = createContext<SnackbarControls | null>(null);
const SnackbarHeightContext = createContext(0);

export function SnackbarProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const [sheetOffset, setSheetOffset] = useState<number | null>(null);
  const [height, setHeight] = useState(0);

  const controls = useMemo<SnackbarControls>(
    () => ({
      showSnackbar: (message, actions = []) =>
        setContent((previous) => ({ key: (previous?.key ?? 0) + 1, message, actions })),
      setBottomOffset,
      setSheetOffset,
    }),
    [],
  );
  const hideSnackbar = useCallback(() => setContent(null), []);

  return (
    <SnackbarContext value={controls}>
      <SnackbarHeightContext value={content ? height : 0}>{children}</SnackbarHeightContext>
      {content && (
        <AppSnackbar
          key={content.key}
          message={content.message}
          actions={content.actions}
          bottomOffset={sheetOffset ?? bottomOffset}
          onHeightChange={setHeight}
          onDismiss={hideSnackbar}
        />
      )}
    </SnackbarContext>
  );
}

export function useShowSnackbar(): SnackbarControls['showSnackbar'] {
  return useRequiredContext(SnackbarContext, 'SnackbarContext').showSnackbar;
}

/** The height of the visible snackbar, or 0. */
export function useSnackbarHeight(): number {
  return use(SnackbarHeightContext);
}

/** Keeps the snackbar `offset` points above the bottom edge while the calling screen has focus. */
export function useSnackbarOffset(offset: number): void {
  const { setBottomOffset } = useRequiredContext(SnackbarContext, 'SnackbarContext');
  useFocusEffect(useCallback(() => setBottomOffset(offset), [offset, setBottomOffset]));
}

/** Overrides the screen's offset unless `offset` is null, so that a sheet's button stays visible. */
export function useSheetSnackbarOffset(offset: number | null): void {
  const { setSheetOffset } = useRequiredContext(SnackbarContext, 'SnackbarContext');
  useEffect(() => {
    if (offset === null) return undefined;
    setSheetOffset(offset);
    return () => setSheetOffset(null);
  }, [offset, setSheetOffset]);
}
