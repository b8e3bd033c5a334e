/**
 * A browser scrolls an `overflow: hidden` element to reveal a focused field, and a phone does not.
 * A ScrollView with scrolling disabled, which has `touch-action: none`, can still scroll from code.
 */
export function preventScrollingOfClippedViews(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement) {
        const { overflow, touchAction } = getComputedStyle(target);
        if (overflow === 'hidden' && touchAction !== 'none') {
          target.scrollTop = 0;
          target.scrollLeft = 0;
        }
      }
    },
    { capture: true },
  );
}
