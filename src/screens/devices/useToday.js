import { useEffect, useState } from 'react';
import { dayAt } from '../../utils/dates';

const CHECK_EVERY_MS = 60_000;

const currentDay = () => dayAt(Date.now());

/** Today's date. It moves on by itself, because a tab can stay open for weeks. */
export function useToday() {
  const [today, setToday] = useState(currentDay);
  useEffect(() => {
    const timer = setInterval(() => setToday(currentDay()), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
