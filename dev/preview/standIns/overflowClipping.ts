/**
 * As on a phone, only a scroll view scrolls. A browser also scrolls an element with hidden overflow
 * to reveal the focused control, which moves a sheet off the bottom of the screen.
 */
export function installOverflowClipping(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') {
        target.scrollTop = 0;
      }
    },
    { capture: true },
  );
}
