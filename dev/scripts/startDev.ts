/** `npm run dev [-- --reset] [--no-metro]`: prepares the database and runs every process. */
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import testLogins from '../testLogins.json';
import {
  buildDashboardPage,
  createStack,
  DATABASE_URL,
  listServerProcesses,
  PYTHON,
  requireServerEnvironment,
  runStep,
  startProcesses,
  waitUntilReady,
} from './stack';

const { values: options } = parseArgs({
  options: { reset: { type: 'boolean' }, 'no-metro': { type: 'boolean' } },
});

const stack = createStack({
  databaseUrl: DATABASE_URL,
  portBase: Number(process.env.DEV_PORT_BASE ?? 8000),
  dataDirectory: '.data/dev',
});

function printTestLogins(): void {
  console.log(`\nCaskline is running at ${stack.webUrl}. Ctrl-C stops it.`);
  console.table(testLogins);
}

requireServerEnvironment();
mkdirSync(stack.dataDirectory, { recursive: true });
runStep(stack, `${PYTHON} -m caskline_dev.prepare_database ${options.reset ? '--reset' : ''}`);
buildDashboardPage(stack);

startProcesses(stack, [
  ...listServerProcesses(stack),
  {
    name: 'beat',
    command: `${PYTHON} -m celery --quiet --app caskline_dev.worker:app beat --schedule ${stack.dataDirectory}/beat --loglevel warning`,
  },
  {
    name: 'web',
    command: `vite dev/web --config vite.config.mjs --port ${stack.webPort} --strictPort --logLevel warn`,
  },
  ...(options['no-metro']
    ? []
    : [{ name: 'metro', command: 'react-native start --no-interactive' }]),
]);
waitUntilReady(stack).then(printTestLogins);
