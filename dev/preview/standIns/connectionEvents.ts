/**
 * NetInfo listens to `navigator.connection` where that exists. Chromium's headless shell has it, but
 * reports a change only on `window`.
 */
export function installConnectionEvents(): void {
  const { connection } = navigator as { connection?: EventTarget };
  for (const type of ['online', 'offline']) {
    window.addEventListener(type, () => connection?.dispatchEvent(new Event('change')));
  }
}
