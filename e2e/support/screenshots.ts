import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest, type Page, type Route } from '@playwright/test';
import testLogins from '../../dev/testLogins.json';
import { waitForHeader } from './steps';

const VIEWPORTS = {
  small: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

interface Variant {
  viewport: keyof typeof VIEWPORTS;
  colorScheme: 'light' | 'dark';
  language: 'en' | 'es';
  runsAxe?: boolean;
}

/** The last variant is the configuration's default, in which the test continues. */
const VARIANTS: Variant[] = [
  { viewport: 'small', colorScheme: 'light', language: 'es' },
  { viewport: 'phone', colorScheme: 'dark', language: 'en', runsAxe: true },
  { viewport: 'tablet', colorScheme: 'dark', language: 'es' },
  { viewport: 'desktop', colorScheme: 'light', language: 'en', runsAxe: true },
  { viewport: 'phone', colorScheme: 'light', language: 'en' },
];

/** Failed requests, and Reanimated's note in a development build. */
const EXPECTED_MESSAGE = /Failed to load resource|WebSocket connection|Reduced motion setting/;
const TRANSITION_MS = 400;
const SERVER_ERROR = { code: 'internal_error', message: 'Internal server error' };

const [field, inside, executive, admin, emptyOrgAdmin] = testLogins;
export const DEMO_USERS = { field, inside, executive, admin, emptyOrgAdmin };

async function applyVariant(page: Page, { viewport, colorScheme, language }: Variant) {
  await page.setViewportSize(VIEWPORTS[viewport]);
  await page.emulateMedia({ colorScheme });
  await page.evaluate(`dispatchEvent(new CustomEvent('dev.language', { detail: '${language}' }))`);
  await page.waitForTimeout(TRANSITION_MS);
}

async function listSeriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

interface ScreenshotFixtures {
  /**
   * Saves the current screen to `out/screenshots` in each variant, and fails the test on a
   * serious accessibility finding or a console warning.
   */
  capture: (name: string) => Promise<void>;
  /**
   * Captures the signed-in user's screen at `path` as `<name>-loading`, `<name>-error` and
   * `<name>-offline`. `requestPattern` matches the requests that the screen waits for.
   */
  captureRequestStates: (name: string, path: string, requestPattern: string) => Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  capture: async ({ page }, provide) => {
    const consoleMessages: string[] = [];
    page.on('pageerror', error => consoleMessages.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()) && !EXPECTED_MESSAGE.test(message.text())) {
        consoleMessages.push(message.text());
      }
    });

    await provide(async name => {
      for (const variant of VARIANTS) {
        await applyVariant(page, variant);
        const fileName = [name, variant.viewport, variant.colorScheme, variant.language].join('.');
        await page.screenshot({ path: `out/screenshots/${fileName}.png` });
        if (variant.runsAxe) {
          expect.soft(await listSeriousFindings(page), `axe findings on ${fileName}`).toEqual([]);
        }
      }
    });
    expect(consoleMessages).toEqual([]);
  },

  captureRequestStates: async ({ page, capture }, provide) => {
    await provide(async (name, path, requestPattern) => {
      // On a slow machine, the request's timeout would end the loading state between two variants.
      await page.addInitScript(
        "Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })",
      );
      const handlersByState: Record<string, [string, (route: Route) => unknown]> = {
        loading: [requestPattern, () => {}],
        error: [requestPattern, route => route.fulfill({ status: 500, json: SERVER_ERROR })],
        offline: ['**/api/**', route => route.abort()],
      };
      for (const [state, [pattern, handleRoute]] of Object.entries(handlersByState)) {
        await page.route(pattern, handleRoute);
        await page.goto(path);
        await waitForHeader(page);
        await capture(`${name}-${state}`);
        await page.unroute(pattern, handleRoute);
      }
    });
  },
});
