import { z } from 'zod';

import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { extractDigits } from './accountIndex';
import { CHANNELS, TIERS, type Account } from './types';

// Messages are translation keys. The limits repeat those of the server's account schemas.
const REQUIRED = 'common.validation.required';
const TOO_LONG = 'common.validation.tooLong';
const PHONE_PATTERN = /^\+?[\d ().-]+$/;
const DECIMAL_PATTERN = /^-?\d+([.,]\d+)?$/;

const toNullIfEmpty = (text: string) => text || null;
const parseDecimal = (text: string) => Number(text.replace(',', '.'));

function createCoordinateSchema(limit: number, message: string) {
  return z
    .string()
    .trim()
    .refine(
      text => text === '' || (DECIMAL_PATTERN.test(text) && Math.abs(parseDecimal(text)) <= limit),
      message,
    )
    .transform(text => (text === '' ? null : parseDecimal(text)));
}

function isValidPhone(phone: string): boolean {
  const digitCount = extractDigits(phone).length;
  return PHONE_PATTERN.test(phone) && phone.length <= 40 && digitCount >= 7 && digitCount <= 15;
}

export const accountFormSchema = z
  .object({
    name: z.string().trim().min(2, 'accounts.validation.name').max(120, 'accounts.validation.name'),
    channel: z.enum(CHANNELS),
    tier: z.enum(TIERS),
    address: z.string().trim().min(1, REQUIRED).max(300, TOO_LONG),
    lat: createCoordinateSchema(90, 'accounts.validation.latitude'),
    lng: createCoordinateSchema(180, 'accounts.validation.longitude'),
    marketId: z.string().min(1, REQUIRED),
    distributorIds: z.array(z.string()),
    ownerUserId: z.string().nullable(),
    licenseNumber: z.string().trim().max(100, TOO_LONG).transform(toNullIfEmpty),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, {
    path: ['lat'],
    message: 'accounts.validation.bothCoordinates',
  })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    message: 'accounts.validation.bothCoordinates',
  });

export type AccountFormInput = z.input<typeof accountFormSchema>;
export type AccountFormValues = z.output<typeof accountFormSchema>;

export const contactFormSchema = z.object({
  name: z.string().trim().min(1, REQUIRED).max(120, TOO_LONG),
  title: z.string().trim().max(120, TOO_LONG),
  phone: z
    .string()
    .trim()
    .refine(phone => phone === '' || isValidPhone(phone), 'accounts.validation.phone')
    .transform(toNullIfEmpty),
  email: z
    .string()
    .trim()
    .refine(email => email === '' || z.email().safeParse(email).success, 'common.validation.email')
    .transform(toNullIfEmpty),
});

export type ContactFormValues = z.output<typeof contactFormSchema>;

function normalizeKey(text: string): string {
  return normalizeSearchText(text).trim().replace(/\s+/g, ' ');
}

/** Finds another account with the same name and address, ignoring case, accents and spacing. */
export function findDuplicateAccount(
  accounts: readonly Account[],
  candidate: Pick<Account, 'name' | 'address'> & { id?: string },
): Account | undefined {
  const name = normalizeKey(candidate.name);
  const address = normalizeKey(candidate.address);
  return accounts.find(
    account =>
      account.id !== candidate.id &&
      normalizeKey(account.name) === name &&
      normalizeKey(account.address) === address,
  );
}
