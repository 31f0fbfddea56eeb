import {MINUTE_MS} from '@bambalina/core/time/durations';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from './useServices';

/** The current time, refreshed at each interval and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);
  return now;
}
