/**
 * Starts the stack that Playwright tests, on a new database and a release build of the dev entry.
 * With `--watch`, it keeps the database and serves the client from Vite's dev server instead.
 * With `--production-entry`, it builds the client from `web/`, without stand-ins.
 */
import { mkdirSync, rmSync } from 'node:fs';
import { relative } from 'node:path';
import { parseArgs } from 'node:util';
import {
  buildDashboardPage,
  listServerProcesses,
  PYTHON,
  requireServerEnvironment,
  runStep,
  startProcesses,
} from '../../dev/scripts/stack';
import { stack } from './stack';

const { values: options } = parseArgs({
  options: { watch: { type: 'boolean' }, 'production-entry': { type: 'boolean' } },
});

const entryDirectory = options['production-entry'] ? 'web' : 'dev/web';
const viteArguments = `${entryDirectory} --config vite.config.mjs --logLevel warn`;
const buildArguments = `${viteArguments} --outDir ${relative(entryDirectory, 'out/e2e-web')}`;
const portArguments = `--port ${stack.webPort} --strictPort`;

requireServerEnvironment();
if (!options.watch) {
  rmSync(stack.dataDirectory, { force: true, recursive: true });
  runStep(stack, `vite build ${buildArguments}`);
}
mkdirSync(stack.dataDirectory, { recursive: true });
runStep(stack, `${PYTHON} -m caskline_dev.prepare_database ${options.watch ? '' : '--reset'}`);
buildDashboardPage(stack);

startProcesses(stack, [
  ...listServerProcesses(stack),
  {
    name: 'web',
    command: options.watch
      ? `vite ${viteArguments} ${portArguments}`
      : `vite preview ${buildArguments} ${portArguments}`,
  },
]);
