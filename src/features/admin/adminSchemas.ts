import { z } from 'zod';

import type { Currency } from '../../services/generatedApi';
import { CATEGORIES } from '../catalog/categories';
import { compareVersions } from '../update/versions';

export const ROLES = ['field', 'inside', 'executive'] as const;
export const CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'ARS',
  'AUD',
  'BRL',
  'CAD',
  'CHF',
  'CLP',
  'COP',
  'DKK',
  'DOP',
  'HKD',
  'INR',
  'JPY',
  'MXN',
  'NOK',
  'NZD',
  'PEN',
  'PLN',
  'SEK',
  'SGD',
  'UYU',
  'ZAR',
] as const satisfies Currency[];

const REQUIRED = 'common.validation.required';

const buildText = (maxLength: number) =>
  z.string().trim().min(1, REQUIRED).max(maxLength, 'common.validation.tooLong');

/** A number typed as text, with a point or a comma as its decimal separator. */
function buildNumber(pattern: RegExp, min: number, max: number, message: string) {
  return z
    .string()
    .trim()
    .min(1, REQUIRED)
    .regex(pattern, message)
    .transform(text => Number(text.replace(',', '.')))
    .refine(value => value >= min && value <= max, message);
}

const buildInteger = (min: number, max: number, message: string) =>
  buildNumber(/^\d+$/, min, max, message);
const buildCoordinate = (limit: number, message: string) =>
  buildNumber(/^-?\d+([.,]\d+)?$/, -limit, limit, message);

const name = buildText(120);
const version = z
  .string()
  .trim()
  .regex(/^\d{1,6}(\.\d{1,6}){0,2}$/, 'admin.validation.version');
const visitInterval = buildInteger(1, 365, 'admin.validation.visitInterval');

export const userSchema = z
  .object({
    name,
    email: z.string().trim().pipe(z.email('common.validation.email')),
    role: z.enum(ROLES),
    isAdmin: z.boolean(),
    marketIds: z.array(z.string()),
  })
  .refine(user => user.isAdmin || user.role === 'executive' || user.marketIds.length > 0, {
    path: ['marketIds'],
    message: 'admin.validation.repMarkets',
  });

export const accountTransferSchema = z.object({ toUserId: z.string().min(1, REQUIRED) });

export const marketSchema = z.object({
  name,
  timeZone: z.string().min(1, REQUIRED),
  centerLat: buildCoordinate(90, 'admin.validation.latitude'),
  centerLng: buildCoordinate(180, 'admin.validation.longitude'),
});

export const distributorSchema = z.object({ name });

export const supplierSchema = z.object({ name, isCompetitor: z.boolean() });

export const productSchema = z.object({
  name: buildText(200),
  brand: buildText(200),
  supplierId: z.string().min(1, REQUIRED),
  category: z.enum(CATEGORIES),
  sizeMl: buildInteger(1, 1_000_000, 'admin.validation.size'),
  unitsPerCase: buildInteger(1, 1000, 'admin.validation.unitsPerCase'),
  itemCode: z
    .string()
    .trim()
    .max(100, 'common.validation.tooLong')
    .transform(code => code || null),
});

export const brandSchema = productSchema.pick({ brand: true });

/** A minimum above `appVersion` would block the admin who set it from changing it back. */
export function buildSettingsSchema(appVersion: string) {
  return z
    .object({
      name,
      currency: z.enum(CURRENCIES),
      sessionTimeoutMin: buildInteger(5, 480, 'admin.validation.sessionTimeout'),
      suspendAfterDays: buildInteger(0, 3650, 'admin.validation.suspendAfterDays'),
      visitIntervalDaysA: visitInterval,
      visitIntervalDaysB: visitInterval,
      visitIntervalDaysC: visitInterval,
      minSupportedVersion: version.refine(
        value => compareVersions(value, appVersion) <= 0,
        'admin.validation.versionAboveOwn',
      ),
      latestVersion: version,
    })
    .refine(
      settings => compareVersions(settings.minSupportedVersion, settings.latestVersion) <= 0,
      {
        path: ['latestVersion'],
        message: 'admin.errors.version_order',
      },
    );
}
