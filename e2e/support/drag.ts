import { expect, type Page } from '@playwright/test';

const LIFT_TIMEOUT_MS = 5000;

/** Drags the first row of a sortable list below its last row. */
export async function dragFirstRowToEnd(page: Page) {
  const handles = page.getByTestId('drag-handle');
  // A list ignores presses until it has measured its rows, so the whole gesture is retried.
  await expect(async () => {
    await page.mouse.up();
    await handles.first().hover();
    const { x, y, width, height } = (await handles.last().boundingBox())!;
    await page.mouse.down();
    await expect(async () => {
      await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
      await page.mouse.move(x + width / 2, y + height, { steps: 5 });
      expect((await handles.last().boundingBox())!.y).toBeLessThan(y - height);
    }).toPass({ timeout: LIFT_TIMEOUT_MS });
  }).toPass();
  await page.mouse.up();
}
