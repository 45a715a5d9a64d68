import { createStack, DATABASE_URL } from '../../dev/scripts/stack';

const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

/** The deployment that the Playwright tests run against, separate from `npm run dev`. */
export const stack = createStack({
  databaseUrl: databaseUrl.href,
  portBase: Number(process.env.E2E_PORT_BASE ?? 8100),
  dataDirectory: '.data/e2e',
});
