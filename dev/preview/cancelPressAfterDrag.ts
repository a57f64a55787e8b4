const MAX_PRESS_DISTANCE = 10;

/** A phone cancels a press once it becomes a swipe. A browser still sends a click afterwards. */
export function cancelPressAfterDrag(): void {
  let start = { x: 0, y: 0 };

  function recordStart({ x, y }: PointerEvent): void {
    start = { x, y };
  }

  function stopClickAfterDrag(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.hypot(event.x - start.x, event.y - start.y) > MAX_PRESS_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', stopClickAfterDrag, { capture: true });
}
