import type { Tone } from '../../theme/colors';
import type { IconName } from '../../types/icon';

export const ORDER_FLAG_APPEARANCE = {
  overdue: { tone: 'error', icon: 'clock-alert-outline' },
  notPerformed: { tone: 'warning', icon: 'calendar-remove-outline' },
  reassigned: { tone: 'warning', icon: 'account-switch-outline' },
  conflict: { tone: 'warning', icon: 'alert-outline' },
  doubleBooked: { tone: 'error', icon: 'alert-outline' },
  heldWork: { tone: 'warning', icon: 'clipboard-alert-outline' },
  warrantyReturn: { tone: 'neutral', icon: 'shield-refresh-outline' },
  recurring: { tone: 'neutral', icon: 'repeat' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export type OrderFlag = keyof typeof ORDER_FLAG_APPEARANCE;
