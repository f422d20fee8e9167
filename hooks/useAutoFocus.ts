import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

/**
 * Focuses a sheet's input once the sheet has opened. `autoFocus` ignores `selectTextOnFocus` on iOS,
 * so new digits would be appended to the old value. An open keyboard must close first: otherwise
 * Android sends no new keyboard event, and the sheet stays behind the keyboard.
 */
export function useAutoFocus(): RefObject<TextInputInstance | null> {
  const inputRef = useRef<TextInputInstance>(null);

  useEffect(() => {
    if (!Keyboard.isVisible()) {
      const timeout = setTimeout(() => inputRef.current?.focus(), ANIMATION_DURATION_MS);
      return () => clearTimeout(timeout);
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      subscription.remove();
      inputRef.current?.focus();
    });
    return () => subscription.remove();
  }, []);

  return inputRef;
}
