import { useEffect, useState } from 'react';

const SETTLE_DELAY_MS = 3_000;

/** Follows `value` once it has stopped changing for a few seconds. */
export function useSettledValue<Value>(value: Value): Value {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settledValue;
}
