/** Access to the running stack for steps that no screen or endpoint offers. */
import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { Client } from 'pg';
import { PYTHON } from '../../dev/scripts/stack';
import { stack } from './stack';

async function runExecutable(executable: string, args: string[]) {
  const { stdout } = await promisify(execFile)(executable, args, { env: stack.environment });
  return stdout;
}

export function runPythonModule(moduleName: string, ...args: string[]) {
  return runExecutable(PYTHON, ['-m', moduleName, ...args]);
}

/** Runs the `caskline` command with the dev settings. */
export function runCaskline(...args: string[]) {
  return runPythonModule('caskline_dev.cli', ...args);
}

export async function executeSql(statement: string, parameters: unknown[] = []) {
  const client = new Client(stack.environment.DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function findMail(recipient: string) {
  const directory = stack.environment.MAIL_DIRECTORY;
  const fileNames = await readdir(directory).catch(() => []);
  const messages = await Promise.all(
    fileNames.sort().map(async name => JSON.parse(await readFile(join(directory, name), 'utf8'))),
  );
  return messages.filter(message => message.to.includes(recipient)).pop();
}

/** Waits for mail to `recipient` and returns the first link in the latest message. */
export async function waitForMailLink(recipient: string): Promise<string> {
  await expect.poll(() => findMail(recipient)).toBeDefined();
  const { text } = await findMail(recipient);
  return text.match(/https?:\/\/\S+/)[0];
}
