import {useEffect, useState} from 'react';

const MINUTE_MS = 60_000;

/** The current time, renewed at the start of each minute. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const delayMs = MINUTE_MS - (now.getTime() % MINUTE_MS);
    const timeoutId = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [now]);

  return now;
}
