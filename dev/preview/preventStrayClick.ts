/**
 * Handles `touchend`. A browser clicks whatever lies under a lifted finger, such as the backdrop of
 * a sheet that a long press has just opened. A phone keeps the touch on the view where it began.
 */
export function preventStrayClick(event: TouchEvent): void {
  const {clientX, clientY} = event.changedTouches[0]!;
  const startElement = event.target as Element;
  const endElement = document.elementFromPoint(clientX, clientY);
  const isSameTarget = startElement.contains(endElement) || endElement?.contains(startElement);
  if (event.cancelable && !isSameTarget) {
    event.preventDefault();
  }
}
