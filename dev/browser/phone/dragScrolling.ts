const DRAG_THRESHOLD_PX = 6;

const isHorizontalScroller = (target: EventTarget): target is HTMLElement =>
  target instanceof HTMLElement &&
  target.scrollWidth > target.clientWidth &&
  getComputedStyle(target).overflowX === 'auto';

/** Lets a mouse drag horizontal lists as a finger does. Vertical lists scroll with the wheel. */
export const enableDragScrolling = (): void => {
  let drag: { scroller: HTMLElement; startX: number; startScrollLeft: number } | undefined;
  let hasDragged = false;

  const startDrag = (event: MouseEvent): void => {
    const scroller = event.composedPath().find(isHorizontalScroller);
    drag = scroller && { scroller, startX: event.clientX, startScrollLeft: scroller.scrollLeft };
    hasDragged = false;
    // Prevents text selection and native image dragging.
    if (scroller) event.preventDefault();
  };
  const moveDrag = (event: MouseEvent): void => {
    if (!drag || event.buttons === 0) return;
    const distance = event.clientX - drag.startX;
    hasDragged ||= Math.abs(distance) > DRAG_THRESHOLD_PX;
    if (hasDragged) drag.scroller.scrollLeft = drag.startScrollLeft - distance;
  };
  const suppressClickAfterDrag = (event: MouseEvent): void => {
    if (hasDragged) event.stopPropagation();
    hasDragged = false;
  };

  addEventListener('mousedown', startDrag, { capture: true });
  addEventListener('mousemove', moveDrag, { capture: true });
  addEventListener('click', suppressClickAfterDrag, { capture: true });
};
