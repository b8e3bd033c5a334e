/** A browser scrolls an `overflow: hidden` element to reveal a focused field. A phone does not. */
export function preventScrollingOfClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (
        target instanceof HTMLDivElement &&
        getComputedStyle(target).overflow === 'hidden' &&
        target.contains(document.activeElement) &&
        document.activeElement?.matches('input, textarea')
      ) {
        target.scrollTop = 0;
        target.scrollLeft = 0;
      }
    },
    { capture: true },
  );
}
