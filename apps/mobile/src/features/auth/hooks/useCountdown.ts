import { useEffect, useState } from 'react';

export function useCountdown(durationSeconds: number): {
  remainingSeconds: number;
  restartCountdown(): void;
} {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  // Measured against the clock, because timers pause while the user is in their mail app.
  const elapsedSeconds = Math.max(Math.round((now - startedAt) / 1000), 0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return { remainingSeconds, restartCountdown: () => setStartedAt(Date.now()) };
}
