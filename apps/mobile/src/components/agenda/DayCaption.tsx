import type { ReactElement } from 'react';

import { useLocale } from '../../hooks/useLocale';
import type { ContentColor } from '../../theme/theme';
import { Text } from '../common/Text';
import { formatDateHeading, getDayOfMonth } from './day-labels';
import { MAX_FIXED_FONT_SCALE } from './font-scale';

/** The short weekday name and the day of the month, laid out by the parent. */
export function DayCaption({ date, color }: { date: string; color?: ContentColor }): ReactElement {
  const locale = useLocale();
  return (
    <>
      <Text
        variant="captionStrong"
        color={color ?? 'secondary'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {formatDateHeading(date, locale, 'weekday')}
      </Text>
      <Text variant="button" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {getDayOfMonth(date)}
      </Text>
    </>
  );
}
