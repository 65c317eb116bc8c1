import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { recordModalDismissal, runAfterModalDismissal } from '../platform/modal-dismissal';

const SHORT_SNACKBAR_MS = 3000;
const LONG_SNACKBAR_MS = 8000;

export interface SnackbarOptions {
  action?: { label: string; onPress: () => unknown };
  isError?: boolean;
}

export interface SnackbarRequest extends SnackbarOptions {
  id: number;
  message: string;
  dismiss: () => void;
}

export interface ConfirmOptions {
  /** A question that names the target: "Delete Padaria Central?". */
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

interface FeedbackActions {
  showSnackbar: (message: string, options?: SnackbarOptions) => void;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Returns the unregister function. The host that registered last renders the feedback. */
  registerHost: (hostId: string) => () => void;
}

interface FeedbackState {
  snackbar?: SnackbarRequest;
  confirmation?: ConfirmRequest;
  activeHostId?: string;
}

const FeedbackActionsContext = createContext<FeedbackActions | null>(null);
export const FeedbackStateContext = createContext<FeedbackState>({});

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarRequest>();
  const [confirmations, setConfirmations] = useState<ConfirmRequest[]>([]);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const [actions] = useState((): FeedbackActions => {
    let lastSnackbarId = 0;
    return {
      showSnackbar(message, options) {
        const id = ++lastSnackbarId;
        const dismiss = (): void =>
          setSnackbar((current) => (current?.id === id ? undefined : current));
        // iOS has no live regions.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
        setSnackbar({ ...options, id, message, dismiss });
      },
      confirm: (options) =>
        new Promise((resolvePromise) => {
          const request: ConfirmRequest = {
            ...options,
            resolve(isConfirmed) {
              setConfirmations((queue) => queue.filter((queued) => queued !== request));
              recordModalDismissal();
              runAfterModalDismissal(() => resolvePromise(isConfirmed));
            },
          };
          setConfirmations((queue) => [...queue, request]);
        }),
      registerHost(hostId) {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    };
  });

  // Not in the Snackbar component, which remounts whenever a modal opens or closes.
  useEffect(() => {
    if (!snackbar) return;
    const { action, isError, dismiss } = snackbar;
    const timer = setTimeout(dismiss, action || isError ? LONG_SNACKBAR_MS : SHORT_SNACKBAR_MS);
    return () => clearTimeout(timer);
  }, [snackbar]);

  const state = useMemo(
    () => ({ snackbar, confirmation: confirmations[0], activeHostId: hostIds.at(-1) }),
    [snackbar, confirmations, hostIds],
  );

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={state}>{children}</FeedbackStateContext>
    </FeedbackActionsContext>
  );
}

export function useFeedbackActions(): FeedbackActions {
  const actions = use(FeedbackActionsContext);
  if (!actions) throw new Error('useFeedbackActions was called outside FeedbackProvider');
  return actions;
}
