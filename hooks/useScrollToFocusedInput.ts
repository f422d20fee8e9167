import { useEffect } from 'react';
import { Keyboard, TextInput, type ScrollViewInstance } from 'react-native';

const MARGIN = 24;

function scrollToFocusedInput(scrollView: ScrollViewInstance): void {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;
  const inputRect = input.getBoundingClientRect();
  const viewportRect = scrollView.getBoundingClientRect();
  const coveredHeight = inputRect.bottom + MARGIN - viewportRect.bottom;
  // In an input taller than the viewport, the caret may be anywhere, so the system scrolls to it.
  if (coveredHeight > 0 && inputRect.height < viewportRect.height) {
    scrollView.scrollTo({ y: scrollView.scrollTop + coveredHeight });
  }
}

/** Keeps the focused input visible: on iOS, the keyboard shrinks a scroll view without scrolling it. */
export function useScrollToFocusedInput(
  getScrollView: () => ScrollViewInstance | null | undefined,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = getScrollView();
      if (scrollView) scrollToFocusedInput(scrollView);
    });
    return () => subscription.remove();
  }, [getScrollView]);
}
