import { expect, it, onTestFinished, vi } from 'vitest';

import { getLocalDate, getLocalTime } from './time-zone';

it('keeps the local date after midnight UTC', () => {
  const instant = '2026-03-11T01:30:00.000Z';

  expect(getLocalDate(instant, 'America/Sao_Paulo')).toBe('2026-03-10');
  expect(getLocalTime(instant, 'America/Sao_Paulo')).toBe('22:30');
});

it('returns hour 00 on an engine that formats it as 24', () => {
  const formatGetter = vi
    .spyOn(Intl.DateTimeFormat.prototype, 'format', 'get')
    .mockReturnValue(() => '03/11/2026, 24:30');
  onTestFinished(() => formatGetter.mockRestore());

  expect(getLocalTime('2026-03-11T03:30:00.000Z', 'America/Sao_Paulo')).toBe('00:30');
  expect(formatGetter).toHaveBeenCalled();
});
