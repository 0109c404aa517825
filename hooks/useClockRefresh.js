import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { refreshClock } from '../store/clockSlice';
import { addDays, parseLocalDate, toLocalDate } from '../utils/dates';

/** Updates the store's day at local midnight and on return to the foreground. */
export function useClockRefresh() {
  const dispatch = useDispatch();

  useEffect(() => {
    let timer;

    function refreshAndSchedule() {
      dispatch(refreshClock());
      const now = new Date();
      const nextMidnight = parseLocalDate(addDays(toLocalDate(now), 1));
      clearTimeout(timer);
      timer = setTimeout(refreshAndSchedule, nextMidnight - now);
    }

    refreshAndSchedule();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshAndSchedule();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch]);
}
