import type { Platform } from '../../platform';
import { ApiRequestError } from '../../services/apiError';

const VERIFIER_KEY = 'password-verifier';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_ATTEMPTS = 5;

interface Verifier {
  userId: string;
  hash: string;
  signedInAt: number;
  attemptCount: number;
}

function createUnlockError(code: string): ApiRequestError {
  return new ApiRequestError({ status: null, code, message: `Offline unlock failed: ${code}` });
}

/** Keeps a slow hash of `password` in the keychain. Does nothing on the web. */
export async function storeVerifier(
  { secureStorage, passwordHasher }: Platform,
  userId: string,
  password: string,
): Promise<void> {
  if (secureStorage && passwordHasher) {
    const hash = await passwordHasher.hashPassword(password);
    const verifier: Verifier = { userId, hash, signedInAt: Date.now(), attemptCount: 0 };
    await secureStorage.setItem(VERIFIER_KEY, JSON.stringify(verifier));
  }
}

export async function removeVerifier({ secureStorage }: Platform): Promise<void> {
  await secureStorage?.removeItem(VERIFIER_KEY);
}

/** Rejects with `wrong_password`, or with `unlock_needs_connection` if no verifier is usable. */
export async function verifyPasswordOffline(
  { secureStorage, passwordHasher }: Platform,
  userId: string,
  password: string,
): Promise<void> {
  const serializedVerifier = await secureStorage?.getItem(VERIFIER_KEY);
  if (!secureStorage || !passwordHasher || !serializedVerifier) {
    throw createUnlockError('unlock_needs_connection');
  }
  const verifier: Verifier = JSON.parse(serializedVerifier);
  const ageMs = Date.now() - verifier.signedInAt;
  const isExpired = ageMs < 0 || ageMs > MAX_AGE_MS;
  if (verifier.userId !== userId || isExpired || verifier.attemptCount >= MAX_ATTEMPTS) {
    throw createUnlockError('unlock_needs_connection');
  }

  const storeAttemptCount = (attemptCount: number) =>
    secureStorage.setItem(VERIFIER_KEY, JSON.stringify({ ...verifier, attemptCount }));
  // Counted before the check, so that killing the app does not grant another attempt.
  await storeAttemptCount(verifier.attemptCount + 1);
  if (!(await passwordHasher.verifyPassword(password, verifier.hash))) {
    throw createUnlockError('wrong_password');
  }
  await storeAttemptCount(0);
}
