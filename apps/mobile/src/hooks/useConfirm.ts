import { type ConfirmOptions, useFeedbackActions } from '../providers/FeedbackProvider';

/** Returns a function that opens a dialog and resolves with true when the user confirms. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  return useFeedbackActions().confirm;
}
