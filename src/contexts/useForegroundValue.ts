import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** The result of `readValue`, read again on each return to the foreground. */
export function useForegroundValue<Value>(readValue: () => Value): Value {
  const { system } = useServices();
  const [value, setValue] = useState(readValue);
  useEffect(() => system.subscribeToForeground(() => setValue(readValue())), [system, readValue]);
  return value;
}
