import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from '../../harness/paths';
import type { Network } from './Network';
import { listAccessibilityFindings, waitForStableDocument } from './pageChecks';
import type { Translator } from './translations';
import type { Variant } from './variants';

type ControlRole = 'button' | 'checkbox' | 'link' | 'radio' | 'switch' | 'tab';

interface CaptureOptions {
  fullPage?: boolean;
}

const POLL_INTERVAL_MS = 25;
const MAX_LIST_HEIGHT_PX = 100_000;

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}`);
}

/** Drives one page through a series of screens. Each action resolves when the page is idle again. */
export class Tour {
  constructor(
    readonly page: Page,
    readonly network: Network,
    private readonly variant: Variant,
    private readonly t: Translator,
  ) {}

  async openUrl(url: string): Promise<void> {
    await this.page.goto(url);
    await this.page.getByRole('heading').first().waitFor();
    await this.waitUntilIdle();
  }

  /** Taps the first control named `name`, in the top sheet if one is open. */
  async tapControl(role: ControlRole, name: string | RegExp): Promise<void> {
    const scope = await this.getActiveScope();
    await scope.getByRole(role, { name, exact: true }).first().click();
    await this.waitUntilIdle();
  }

  tapButton(label: string): Promise<void> {
    return this.tapControl('button', label);
  }

  /** Taps the first card, row or select field whose text starts with `prefix`. */
  tapItem(prefix: string, role: ControlRole = 'button'): Promise<void> {
    return this.tapControl(role, matchPrefix(prefix));
  }

  openTab(label: string): Promise<void> {
    return this.tapItem(label, 'tab');
  }

  goBack(): Promise<void> {
    return this.tapControl(
      'button',
      new RegExp(`^(${this.t('common.back')}|${this.t('common.close')})$`),
    );
  }

  async closeSheet(): Promise<void> {
    const sheets = this.page.getByRole('dialog');
    const sheetCount = await sheets.count();
    const backdrop = this.page.getByRole('button', { name: this.t('common.dismiss') }).last();
    await backdrop.click({ position: { x: 8, y: 8 } });
    await expect(sheets).toHaveCount(sheetCount - 1);
  }

  async fillField(label: string, text: string): Promise<void> {
    const inputs = this.page.locator('input:visible, textarea:visible');
    await this.page.getByLabel(label, { exact: true }).and(inputs).fill(text);
    await this.waitUntilIdle();
  }

  async waitForText(text: string): Promise<void> {
    await this.getText(text).waitFor();
  }

  async scrollToText(text: string): Promise<void> {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  /** Uses the mouse wheel, because a virtualized list has not rendered its last item. */
  scrollToListEnd(): Promise<void> {
    return this.scrollWithWheel(MAX_LIST_HEIGHT_PX);
  }

  /** Scrolls up repeatedly, because a chat renders its older messages in batches. */
  async scrollChatToText(text: string): Promise<void> {
    while (!(await this.getText(text).isVisible())) {
      await this.scrollWithWheel(-MAX_LIST_HEIGHT_PX);
    }
    await this.scrollToText(text);
  }

  async captureScreen(name: string, options?: CaptureOptions): Promise<void> {
    await this.waitUntilIdle();
    await this.captureCurrentFrame(name, options);
  }

  /** Writes `output/<variant>/<name>.png`. An axe finding fails the test without ending it. */
  async captureCurrentFrame(name: string, options?: CaptureOptions): Promise<void> {
    const filePath = path.join(SCREENSHOT_DIRECTORY, this.variant.name, `${name}.png`);
    await this.page.screenshot({ ...options, path: filePath, animations: 'disabled' });

    // The other two variants cover both color schemes.
    if (!this.variant.hasLongestText) {
      const findings = await listAccessibilityFindings(this.page);
      expect.soft(findings, `axe findings in ${name}`).toEqual([]);
    }
  }

  /** Captures the open sheet, then closes it. */
  async captureSheet(name: string): Promise<void> {
    await this.page.getByRole('dialog').last().waitFor();
    await this.captureScreen(name);
    await this.closeSheet();
  }

  /** Captures the toast that contains `message`, then waits until it is gone. */
  async captureToast(name: string, message: string): Promise<void> {
    const toast = this.page.getByRole('alert').filter({ hasText: message });
    await toast.waitFor();
    await this.captureScreen(name);
    await toast.waitFor({ state: 'detached' });
  }

  /** Captures the screen that `openScreen` opens while its requests are held, then failing. */
  async captureLoadingAndError(name: string, openScreen: () => Promise<void>): Promise<void> {
    await this.network.setMode('held');
    await openScreen();
    await this.captureScreen(`${name}-loading`);
    await this.network.setMode('failing');
    await this.page
      .getByRole('button', { name: this.t('common.retry') })
      .first()
      .waitFor();
    await this.captureScreen(`${name}-error`);
  }

  private async scrollWithWheel(deltaPx: number): Promise<void> {
    const { width, height } = this.variant.viewport;
    await this.page.mouse.move(width / 2, height / 2);
    await this.page.mouse.wheel(0, deltaPx);
    await this.waitUntilIdle();
  }

  private getText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  private async getActiveScope(): Promise<Locator | Page> {
    const topSheet = this.page.getByRole('dialog').last();
    return (await topSheet.isVisible()) ? topSheet : this.page;
  }

  private async waitUntilIdle(): Promise<void> {
    do {
      await expect.poll(() => this.network.isBusy, { intervals: [POLL_INTERVAL_MS] }).toBe(false);
      await waitForStableDocument(this.page);
    } while (this.network.isBusy);
  }
}
