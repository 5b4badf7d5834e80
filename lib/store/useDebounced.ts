import { useEffect, useState } from 'react';

/** `value`, once it has stopped changing: for asking the server about what someone is typing. */
export function useDebounced<Value>(value: Value, pauseMs = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [pauseMs, value]);
  return settled;
}
