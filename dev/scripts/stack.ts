import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { concurrently } from 'concurrently';

export const PYTHON = 'server/.venv/bin/python';
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://postgres:postgres@127.0.0.1:5432/caskline_dev';

const POLL_INTERVAL_MS = 250;
const KILL_TIMEOUT_MS = 5000;

export interface StackProcess {
  name: string;
  command: string;
}

interface StackOptions {
  databaseUrl: string;
  /** The API, the web client and the SMTP stand-in listen on `portBase`, +1 and +2. */
  portBase: number;
  /** Holds uploaded media, received mail and the Celery beat schedule. */
  dataDirectory: string;
}

/** Describes one local deployment: its addresses and the environment of its processes. */
export function createStack({ databaseUrl, portBase, dataDirectory }: StackOptions) {
  const apiUrl = `http://127.0.0.1:${portBase}`;
  const webUrl = `http://localhost:${portBase + 1}`;
  return {
    apiPort: portBase,
    webPort: portBase + 1,
    apiUrl,
    webUrl,
    dataDirectory,
    environment: {
      ...process.env,
      API_PROXY_TARGET: apiUrl,
      API_URL: `${webUrl}/api`,
      DATABASE_URL: databaseUrl,
      MAIL_DIRECTORY: resolve(dataDirectory, 'mail'),
      MEDIA_DIRECTORY: resolve(dataDirectory, 'media'),
      PYTHONPATH: resolve('dev'),
      PYTHONUNBUFFERED: '1',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(portBase + 2),
      WEB_URL: webUrl,
    },
  };
}

export type Stack = ReturnType<typeof createStack>;

/** Runs `command` to completion and exits with its status if it fails. */
export function runStep(stack: Stack, command: string): void {
  const { status } = spawnSync(command, { env: stack.environment, shell: true, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function requireServerEnvironment(): void {
  if (!existsSync(PYTHON)) {
    console.error('server/.venv is missing. Run `poetry install` in server/, then try again.');
    process.exit(1);
  }
}

/** Builds the page that the API serves to the Dashboards screen. */
export function buildDashboardPage(stack: Stack): void {
  runStep(stack, 'npm run --silent build:dashboard -- --logLevel error');
}

export function listServerProcesses(stack: Stack): StackProcess[] {
  const celery = `${PYTHON} -m celery --quiet --app caskline_dev.worker:app`;
  return [
    {
      name: 'api',
      command: `${PYTHON} -m uvicorn caskline_dev.asgi:app --port ${stack.apiPort} --timeout-keep-alive 75 --log-level warning`,
    },
    {
      name: 'worker',
      command: `${celery} worker --pool threads --concurrency 2 --loglevel warning`,
    },
    { name: 'mail', command: `${PYTHON} -m caskline_dev.mail_server` },
  ];
}

/** Starts `processes`. When one of them exits, or on Ctrl-C, all stop and this process exits. */
export function startProcesses(stack: Stack, processes: StackProcess[]): void {
  concurrently(
    processes.map(definition => ({ ...definition, env: stack.environment })),
    {
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MS,
      padPrefix: true,
      prefixColors: 'auto',
    },
  ).result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

/** Resolves when both the API and the web client answer. */
export async function waitUntilReady(stack: Stack): Promise<void> {
  for (const url of [`${stack.apiUrl}/health`, stack.webUrl]) {
    while (!(await isReachable(url))) {
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}
