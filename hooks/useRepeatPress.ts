import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState, type PressableProps } from 'react-native';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 200;
const ACCELERATION_DELAY_MS = 2000;
const ACCELERATED_STEP_COUNT = 10;

type RepeatPressProps = Pick<PressableProps, 'delayLongPress' | 'onLongPress' | 'onPressOut'>;

/**
 * Calls `onRepeat` five times a second while a button is held, with a `stepCount` of 1, then of 10
 * from two seconds after the touch. The repeat ends when `onRepeat` returns false or `itemId`
 * changes, which happens when a list reuses the row.
 */
export function useRepeatPress(
  itemId: string,
  onRepeat: (stepCount: number) => boolean,
): RepeatPressProps {
  const navigation = useNavigation();
  const stopRepeatRef = useRef<() => void>(null);

  useEffect(() => () => stopRepeatRef.current?.(), [itemId]);

  function startRepeat(): void {
    stopRepeatRef.current?.();
    if (!onRepeat(1)) return;

    let heldMs = REPEAT_DELAY_MS;
    const interval = setInterval(() => {
      heldMs = heldMs + REPEAT_INTERVAL_MS;
      if (!onRepeat(heldMs >= ACCELERATION_DELAY_MS ? ACCELERATED_STEP_COUNT : 1)) stopRepeat();
    }, REPEAT_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', stopRepeat);
    const removeBlurListener = navigation.addListener('blur', stopRepeat);

    stopRepeatRef.current = () => {
      clearInterval(interval);
      appStateSubscription.remove();
      removeBlurListener();
    };
  }

  function stopRepeat(): void {
    stopRepeatRef.current?.();
    stopRepeatRef.current = null;
  }

  return { delayLongPress: REPEAT_DELAY_MS, onLongPress: startRepeat, onPressOut: stopRepeat };
}
