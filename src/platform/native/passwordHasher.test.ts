import { randomFillSync } from 'node:crypto';

import { createRandom } from '../random';
import { createPasswordHasher } from './passwordHasher';

const { hashPassword, verifyPassword } = createPasswordHasher(createRandom(randomFillSync));

it('accepts only the password that was hashed', async () => {
  const hash = await hashPassword('contraseña larga');

  expect(await verifyPassword('contraseña larga', hash)).toBe(true);
  expect(await verifyPassword('contrasena larga', hash)).toBe(false);
});

it('salts each hash', async () => {
  expect(await hashPassword('same password')).not.toBe(await hashPassword('same password'));
});
