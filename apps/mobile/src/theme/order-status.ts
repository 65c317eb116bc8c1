import type { OrderStatus } from '@suindara/shared/schemas/service-order';

import type { IconName } from '../types/icon';
import type { Tone } from './colors';

export const ORDER_STATUS_APPEARANCE: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  scheduled: { tone: 'primary', icon: 'calendar-clock-outline' },
  in_progress: { tone: 'warning', icon: 'progress-clock' },
  completed: { tone: 'success', icon: 'check-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};
