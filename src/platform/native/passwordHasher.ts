import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { PasswordHasher } from '../interfaces/storage';
import type { Random } from '../interfaces/system';

// Hermes has no JIT compiler, so the cost is lower than a server would use: 8 MB of memory.
const COST = 2 ** 13;
const SALT_BYTE_COUNT = 16;

async function deriveHash(password: string, salt: Uint8Array, cost: number): Promise<string> {
  const key = await scryptAsync(password, salt, { N: cost, r: 8, p: 1, dkLen: 32 });
  return ['scrypt', cost, bytesToHex(salt), bytesToHex(key)].join('$');
}

export function createPasswordHasher(random: Random): PasswordHasher {
  return {
    hashPassword: password => deriveHash(password, random.createBytes(SALT_BYTE_COUNT), COST),
    async verifyPassword(password, hash) {
      const [, cost, salt] = hash.split('$');
      return hash === (await deriveHash(password, hexToBytes(salt), Number(cost)));
    },
  };
}
