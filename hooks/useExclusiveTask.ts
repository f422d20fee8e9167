import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores `task` while another runs: a second concurrent share or pick throws. */
  runTask(task: () => Promise<unknown>): void;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that updates `isRunning`.
  const isRunningRef = useRef(false);

  function updateRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function runTask(task: () => Promise<unknown>): void {
    if (isRunningRef.current) return;
    updateRunning(true);
    void task().finally(() => updateRunning(false));
  }

  return { isRunning, runTask };
}
