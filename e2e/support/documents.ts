import { execFileSync } from 'node:child_process';
import { PYTHON } from '../../dev/scripts/stack';
import { stack } from './stack';
import type { TestOrg } from './testOrg';

const DRAW_PITCHBOOK_SCRIPT = `
import sys
from caskline_dev.demo.document_art import draw_pitchbook
from caskline_dev.demo.documents import BRAND_BY_SUPPLIER
sys.stdout.buffer.write(draw_pitchbook(BRAND_BY_SUPPLIER["Solano Spirits"]))
`;

/** Returns the demo's Solano pitchbook, a PDF of five pages. */
export function drawPitchbook(): Buffer {
  const env = { ...process.env, PYTHONPATH: 'dev' };
  return execFileSync(PYTHON, ['-c', DRAW_PITCHBOOK_SCRIPT], { env });
}

export async function createPitchbook(
  org: Pick<TestOrg, 'adminApi'>,
  title = 'Solano spring range',
) {
  const body = new FormData();
  body.append('title', title);
  body.append('kind', 'pitchbook');
  body.append('file', new Blob([new Uint8Array(drawPitchbook())]), 'pitchbook.pdf');
  const headers = { Authorization: `Bearer ${org.adminApi.accessToken}` };
  const response = await fetch(`${stack.apiUrl}/documents`, { method: 'POST', headers, body });
  if (!response.ok) {
    throw new Error(`POST /documents returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
}
