import type { Page } from '@playwright/test';

export function getDashboardFrame(page: Page) {
  return page.frameLocator('iframe[title="Report"]');
}
