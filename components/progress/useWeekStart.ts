import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { getWeekStart } from '../../services/drops/stats';
import type { Timestamp } from '../../services/models/entities';

/** Follows the clock when the app returns to the foreground, as it does on Monday morning. */
export function useWeekStart(): Timestamp {
  const { clock } = useServices();
  const [weekStart, setWeekStart] = useState(() => getWeekStart(clock.now()));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setWeekStart(getWeekStart(clock.now())),
    );
    return () => subscription.remove();
  }, [clock]);
  return weekStart;
}
