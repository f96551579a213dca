import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getToday } from '@/utils/dates';

const CHECK_INTERVAL_MS = 30_000;

/** Returns today in India. On a new day it refetches all data, since "overdue" has changed. */
export function useToday(): string {
  const queryClient = useQueryClient();
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    function checkDate() {
      if (getToday() !== today) {
        setToday(getToday());
        void queryClient.invalidateQueries();
      }
    }
    const timer = setInterval(checkDate, CHECK_INTERVAL_MS);
    // Timers do not run in the background.
    const unsubscribe = focusManager.subscribe(checkDate);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [queryClient, today]);

  return today;
}
