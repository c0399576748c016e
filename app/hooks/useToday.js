import { AppState } from 'react-native';
import { create } from 'zustand';
import { dateOf, dayOf, shiftDay } from '../../core/days';

const useDay = create(() => ({ today: dayOf(new Date()) }));

/** The device's day, which rolls over at midnight. */
export const useToday = () => useDay((state) => state.today);

/** Timers stop in the background, so coming back checks the day too. Returns a function to stop. */
export function followToday() {
  let timer;
  const check = () => {
    const today = dayOf(new Date());
    useDay.setState({ today });
    clearTimeout(timer);
    timer = setTimeout(check, dateOf(shiftDay(today, 1)) - Date.now());
  };
  check();
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
