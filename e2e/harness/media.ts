import { execFileSync, spawnSync } from 'node:child_process';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { test } from './fixtures';
import { SERVER_DIRECTORY } from './paths';

const FFMPEG_PATH = process.env.FFMPEG_PATH ?? 'ffmpeg';

/** The path of one of the app's trade covers, such as `hotel-1`. */
export function getArtworkPath(name: string): string {
  return path.join(SERVER_DIRECTORY, '../mobile/assets/trades', `${name}.webp`);
}

/** Writes an H.264 clip and returns its path. Without ffmpeg it skips the test, or fails it in CI. */
export function createVideoFile(durationSeconds: number): string {
  const isFfmpegMissing = spawnSync(FFMPEG_PATH, ['-version']).error !== undefined;
  test.skip(isFfmpegMissing && process.env.CI !== 'true', 'ffmpeg is not installed');

  const filePath = test.info().outputPath(`video-${durationSeconds}s.mp4`);
  const source = `testsrc=size=160x90:rate=5:duration=${durationSeconds},format=yuv420p`;
  execFileSync(FFMPEG_PATH, ['-loglevel', 'error', '-f', 'lavfi', '-i', source, filePath]);
  return filePath;
}

/** Presses the button named `buttonName`, and chooses `filePaths` from the library. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  filePaths: string[],
): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(filePaths);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function denyMediaPermission(page: Page, source: 'camera' | 'library'): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'blocked'), `preview.${source}Permission`);
}

/** Waits until `container` shows a decoded image whose file is `widthPx` wide. */
export async function expectImageWidth(container: Locator, widthPx: number): Promise<void> {
  await expect(container.locator('img').last()).toHaveJSProperty('naturalWidth', widthPx);
}
