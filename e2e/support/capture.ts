import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { BUILD_DIRECTORY } from '../../dev/paths';
import { auditAccessibility } from './accessibility';
import { SAFE_AREA_INSETS, type ViewportName, VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const POLL_INTERVAL_MS = 120;
const MAX_POLL_COUNT = 12;

/** Reads a comma-separated subset of `choices` from an environment variable. Unset selects all. */
function readSelection<Choice extends string>(variableName: string, choices: Choice[]): Choice[] {
  const names = process.env[variableName]?.split(',').map((name) => name.trim()) ?? choices;
  const selection = choices.filter((choice) => names.includes(choice));
  if (selection.length !== names.length) {
    throw new Error(`${variableName} must list some of ${choices.join(',')}; got ${names.join(',')}.`);
  }
  return selection;
}

const VIEWPORT_NAMES = readSelection('SCREENSHOT_SIZES', Object.keys(VIEWPORTS) as ViewportName[]);
const COLOR_SCHEMES = readSelection('SCREENSHOT_SCHEMES', ['light', 'dark']);

/** Waits until the DOM stops changing. The wait is bounded, because some animations loop. */
async function waitForStableDom(page: Page): Promise<void> {
  let previousHtml = await page.content();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await delay(POLL_INTERVAL_MS);
    const html = await page.content();
    if (html === previousHtml) {
      return;
    }
    previousHtml = html;
  }
}

/**
 * Writes `build/screenshots/<name>.<size>.<scheme>.png` for each selected size and colour scheme, then restores
 * the page's own. `minHeight` extends the viewport, to show a long screen whole. `isClockPaused` skips the
 * accessibility audit, because axe waits for the page's timers.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { minHeight = 0, isClockPaused = false } = {},
): Promise<void> {
  const initialViewport = page.viewportSize() ?? VIEWPORTS['390'];
  const isInitiallyDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const devToolsSession = await page.context().newCDPSession(page);

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewportName of VIEWPORT_NAMES) {
      const { width, height } = VIEWPORTS[viewportName];
      await page.setViewportSize({ width, height: Math.max(height, minHeight) });
      await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets: SAFE_AREA_INSETS[viewportName],
      });
      await waitForStableDom(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.${viewportName}.${colorScheme}.png`),
        animations: 'disabled',
      });
    }
    if (process.env.SCREENSHOT_AUDIT && !isClockPaused) {
      await auditAccessibility(page, `${name}.${colorScheme}`);
    }
  }

  await page.emulateMedia({ colorScheme: isInitiallyDark ? 'dark' : 'light' });
  await page.setViewportSize(initialViewport);
}
