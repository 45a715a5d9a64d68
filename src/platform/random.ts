import { v4 as createUuidV4 } from 'uuid';

import type { Random } from './interfaces/system';

export function createRandom(
  fillWithRandomBytes: (bytes: Uint8Array<ArrayBuffer>) => void,
): Random {
  function createBytes(byteCount: number): Uint8Array {
    const bytes = new Uint8Array(byteCount);
    fillWithRandomBytes(bytes);
    return bytes;
  }

  return { createBytes, createUuid: () => createUuidV4({ random: createBytes(16) }) };
}
