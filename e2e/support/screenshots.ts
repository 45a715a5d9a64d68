import AxeBuilder from '@axe-core/playwright';
import { expect, test as baseTest } from '@playwright/test';
import testLogins from '../../dev/testLogins.json';

const VIEWPORTS = {
  small: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

type Variant = [keyof typeof VIEWPORTS, 'light' | 'dark'];

const VARIANTS: Variant[] = [
  ['small', 'light'],
  ['phone', 'dark'],
  ['tablet', 'dark'],
  ['desktop', 'light'],
  ['phone', 'light'],
];

const TRANSITION_MS = 500;

const [field, inside, executive, admin, emptyOrgAdmin] = testLogins;
export const DEMO_USERS = { field, inside, executive, admin, emptyOrgAdmin };

export const test = baseTest.extend<{ capture: (name: string) => Promise<void> }>({
  /**
   * Saves the current screen to `out/screenshots` in each variant, and fails the test on a
   * serious accessibility finding or a console warning.
   */
  capture: async ({ page }, provide) => {
    const consoleMessages: string[] = [];
    page.on('pageerror', error => consoleMessages.push(error.message));
    page.on('console', message => {
      const isNetworkFailure = /Failed to load resource|WebSocket connection/.test(message.text());
      if (['error', 'warning'].includes(message.type()) && !isNetworkFailure) {
        consoleMessages.push(message.text());
      }
    });

    await provide(async name => {
      for (const [viewport, colorScheme] of VARIANTS) {
        await page.setViewportSize(VIEWPORTS[viewport]);
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({ path: `out/screenshots/${name}.${viewport}.${colorScheme}.png` });
      }
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousFindings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(seriousFindings, `axe findings on ${name}`).toEqual([]);
    });
    expect(consoleMessages).toEqual([]);
  },
});
