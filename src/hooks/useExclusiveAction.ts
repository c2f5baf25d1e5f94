import { useRef, useState } from 'react';

/** Ignores calls while `action` runs. The ref catches a second tap that precedes the next render. */
export function useExclusiveAction(
  action: () => Promise<unknown>,
): [run: () => Promise<void>, isRunning: boolean] {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
