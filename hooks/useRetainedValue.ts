import { useState } from 'react';

/** Returns `value`, or while that is undefined, the last value that was not. */
export function useRetainedValue<Value extends object>(value: Value | undefined): Value | undefined {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== undefined && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
