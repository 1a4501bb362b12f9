import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { REPOSITORY_ROOT } from './environment';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const STANDARD_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const COLOR_SCHEMES = ['light', 'dark'] as const;
const CONTACT_SHEET_GAP_PIXELS = 16;
const LAYOUT_DELAY_MS = 400;

// These rules concern keyboards and page titles in a browser, not a phone's screen reader.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

async function checkAccessibility(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).disableRules(BROWSER_ONLY_RULES).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
  expect.soft(findings, `accessibility of ${label}`).toEqual([]);
}

function createContactSheet(screenshots: Buffer[]): Buffer {
  const images = screenshots.map((screenshot) => PNG.sync.read(screenshot));
  const sheet = new PNG({
    width: images.reduce((width, image) => width + image.width + CONTACT_SHEET_GAP_PIXELS, 0),
    height: Math.max(...images.map((image) => image.height)),
  });
  sheet.data.fill(Buffer.from([128, 128, 128, 255]));

  let offsetX = CONTACT_SHEET_GAP_PIXELS / 2;
  for (const image of images) {
    PNG.bitblt(image, sheet, 0, 0, image.width, image.height, offsetX, 0);
    offsetX += image.width + CONTACT_SHEET_GAP_PIXELS;
  }
  return PNG.sync.write(sheet);
}

/**
 * Captures the page in light and dark on a standard and a small phone, and fails the test on a
 * serious accessibility finding. Writes `screenshots/<name>.png` with the four side by side, and
 * each one under `screenshots/single/`. `height` replaces both heights, to show a long screen whole.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height }: { height?: number } = {},
): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const phone of [STANDARD_PHONE, SMALL_PHONE]) {
    await page.setViewportSize({ width: phone.width, height: height ?? phone.height });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      // Lists, sheets and image transitions settle over several frames and emit no event.
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}-${colorScheme}-${phone.width}.png`;
      screenshots.push(
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'single', fileName) }),
      );
      if (phone === STANDARD_PHONE) await checkAccessibility(page, fileName);
    }
  }
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.png`), createContactSheet(screenshots));

  await page.setViewportSize(STANDARD_PHONE);
  await page.emulateMedia({ colorScheme: 'light' });
}
