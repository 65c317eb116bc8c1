import { SPACING } from '../theme/metrics';
import { useIsDesktop } from './useIsDesktop';

/** The horizontal distance between a screen's content and its edge. */
export function usePagePadding(): number {
  return useIsDesktop() ? SPACING.xxl : SPACING.lg;
}
