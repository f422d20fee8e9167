const DRAG_THRESHOLD = 20;

/** A swipe on a phone cancels the press under it, but a browser still sends a click after a mouse drag. */
export function cancelClickAfterDrag(): () => void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let startX = 0;

  document.addEventListener('pointerdown', (event) => (startX = event.clientX), options);
  document.addEventListener(
    'click',
    (event) => {
      const isFromKeyboard = event.detail === 0;
      if (!isFromKeyboard && Math.abs(event.clientX - startX) > DRAG_THRESHOLD)
        event.stopPropagation();
    },
    options,
  );
  return () => controller.abort();
}
