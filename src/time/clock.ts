import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

const clockState = proxy({ now: Date.now() });

/** Advances `useNow` at the start of each minute and on return to the foreground. Returns the stop function. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function advanceClock(): void {
    clearTimeout(timer);
    clockState.now = Date.now();
    timer = setTimeout(advanceClock, millisecondsInMinute - (clockState.now % millisecondsInMinute));
  }
  advanceClock();
  const subscription = AppState.addEventListener('change', advanceClock);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The current time in epoch milliseconds, up to a minute behind. The component re-renders as it advances. */
export function useNow(): number {
  return useSnapshot(clockState).now;
}
