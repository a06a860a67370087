import {
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../styles/useTheme';
import { createRequiredContext } from '../utils/createRequiredContext';
import { StatusPill } from './StatusPill';

const TOAST_DURATION_MS = 4000;

/** Keeps a toast below a screen's header and the map's filter bar. */
const HEADER_CLEARANCE = 68;

interface ToastState {
  text: string | undefined;
  activeHostId: string | undefined;
  registerHost(hostId: string): () => void;
}

const [ToastStateContext, useToastState] =
  createRequiredContext<ToastState>('ToastStateContext');

const [ShowToastContext, useToast] =
  createRequiredContext<(text: string) => void>('ShowToastContext');

export { useToast };

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const showToast = useCallback((text: string) => setToast({ text }), []);

  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  const state = useMemo(
    () => ({ text: toast?.text, activeHostId: hostIds.at(-1), registerHost }),
    [hostIds, registerHost, toast],
  );

  return (
    <ShowToastContext value={showToast}>
      <ToastStateContext value={state}>
        {children}
        <ToastHost />
      </ToastStateContext>
    </ShowToastContext>
  );
}

/** A native modal covers the root host, so it mounts its own. The newest host shows the toast. */
export function ToastHost({ top }: { top?: number }): ReactElement | null {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const { text, activeHostId, registerHost } = useToastState();

  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (!text || hostId !== activeHostId) {
    return null;
  }
  return (
    <View
      style={tw.style('absolute left-4 right-4 pointer-events-none', {
        top: top ?? insets.top + HEADER_CLEARANCE,
      })}
    >
      <StatusPill text={text} />
    </View>
  );
}
