import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useClock } from '../../hooks/useClock';
import { Text } from '../common/Text';

const TICK_INTERVAL_MS = 1000;

/** H:MM:SS, with no upper bound on the hours. */
function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  const padPart = (value: number): string => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${padPart(seconds / 60)}:${padPart(seconds)}`;
}

/** The running timer of an order in progress. */
export function ElapsedTime({ startedAt }: { startedAt: string }): ReactElement {
  const clock = useClock();
  const [now, setNow] = useState(() => clock.getNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  return (
    <Text role="timer" variant="button" color="warning" style={styles.time}>
      {formatDuration(now.getTime() - Date.parse(startedAt))}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
