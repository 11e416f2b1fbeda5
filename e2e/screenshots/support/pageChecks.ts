import AxeBuilder from '@axe-core/playwright';
import type { ConsoleMessage, Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 6;

/** Logged by a file of @gorhom/bottom-sheet that only a browser loads. */
const BOTTOM_SHEET_WARNING = 'could not find scrollable ref!';

/** React Native's autofill hint for a birth year, which HTML calls `bday-year`. */
const NATIVE_AUTOFILL_FINDING = /^autocomplete-valid: .*"birthdate-year"/;

/** The browser's own warnings have no arguments. */
export function isAppWarning(message: ConsoleMessage): boolean {
  const isScriptWarning = message.type() === 'warning' && message.args().length > 0;
  return isScriptWarning && message.text() !== BOTTOM_SHEET_WARNING;
}

/** Resolves once the document has stayed unchanged for several animation frames. */
export async function waitForStableDocument(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    let remainingCount = frameCount;
    const observer = new MutationObserver(() => (remainingCount = frameCount));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (remainingCount > 0) {
      remainingCount -= 1;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Returns one line for each element with a serious or critical axe finding. */
export async function listAccessibilityFindings(page: Page): Promise<string[]> {
  // The legacy mode runs in the page itself. The default opens a second page for each analysis.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))
    .filter((finding) => !NATIVE_AUTOFILL_FINDING.test(finding));
}
