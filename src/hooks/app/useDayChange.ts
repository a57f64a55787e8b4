import dayjs from 'dayjs';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useAppContext';
import { useAppForeground } from '@/hooks/useAppForeground';
import { useSettings } from '@/hooks/useSettings';

/** A timer can fire slightly early, which would leave `startOfToday` unchanged. */
const MIDNIGHT_DELAY_MS = 1000;

/** Updates `startOfToday` at midnight, and on return from the background, which stops timers. */
export function useDayChange(): void {
  const { clock } = useServices();
  const startOfToday = useSettings((settings) => settings.startOfToday);
  const refreshStartOfToday = useSettings((settings) => settings.refreshStartOfToday);

  useAppForeground(refreshStartOfToday);

  useEffect(() => {
    const msUntilMidnight = dayjs(startOfToday).add(1, 'day').diff(clock.now());
    const timeout = setTimeout(refreshStartOfToday, msUntilMidnight + MIDNIGHT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [clock, refreshStartOfToday, startOfToday]);
}
