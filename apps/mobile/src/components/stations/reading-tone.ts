import type { ReadingValue } from '@suindara/shared/rules/execution/station-readings';

import type { Tone } from '../../theme/colors';

export function getReadingTone({ activity }: ReadingValue): Tone {
  if (activity === null) return 'neutral';
  return activity === 0 ? 'success' : 'warning';
}
