import { type SnackbarOptions, useFeedbackActions } from '../providers/FeedbackProvider';

export function useSnackbar(): (message: string, options?: SnackbarOptions) => void {
  return useFeedbackActions().showSnackbar;
}
