import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, else the first Chromium on PATH, else undefined for Playwright's own. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return (
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
      .find(existsSync)
  );
}
