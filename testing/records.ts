import { v4 as createUuid } from 'uuid';

import type { Collection, RecordOf } from '../src/sync';

const ORG_ID = '00000000-0000-4000-8000-000000000001';
export const USER_ID = '00000000-0000-4000-8000-000000000002';
export const MARKET_ID = '00000000-0000-4000-8000-000000000003';

/** Returns a function that builds a record of `_collection` with a new id and `defaults`. */
export function defineBuilder<Name extends Collection>(
  _collection: Name,
  defaults: Omit<RecordOf<Name>, 'id'> & { id?: string },
) {
  return (fields: Partial<RecordOf<Name>> = {}) =>
    ({ id: createUuid(), ...defaults, ...fields }) as RecordOf<Name>;
}

export const buildOrg = defineBuilder('orgs', {
  id: ORG_ID,
  name: 'Heartland Brands',
  currency: 'USD',
  sessionTimeoutMin: 30,
  suspendAfterDays: 90,
  minSupportedVersion: '1.0.0',
  latestVersion: '1.0.0',
  visitIntervalDaysA: 14,
  visitIntervalDaysB: 30,
  visitIntervalDaysC: 60,
});

export const buildUser = defineBuilder('users', {
  orgId: ORG_ID,
  email: 'dana@example.com',
  name: 'Dana Whitlock',
  role: 'field',
  isAdmin: false,
  marketIds: [MARKET_ID],
  status: 'active',
  language: 'en',
  lastActiveAt: null,
});

export const buildMarket = defineBuilder('markets', {
  name: 'Des Moines',
  active: true,
  timeZone: 'America/Chicago',
  centerLat: 41.5868,
  centerLng: -93.625,
});

export const buildSupplier = defineBuilder('suppliers', {
  name: 'Solano Spirits',
  active: true,
  isCompetitor: false,
});

export const buildProduct = defineBuilder('products', {
  supplierId: createUuid(),
  brand: 'Solano',
  name: 'Solano Blanco',
  category: 'spirits',
  sizeMl: 750,
  unitsPerCase: 12,
  itemCode: null,
  active: true,
});

export const buildAccount = defineBuilder('accounts', {
  name: 'Ingersoll Market',
  channel: 'off_premise',
  tier: 'A',
  address: '3500 Ingersoll Ave, Des Moines, IA 50312',
  lat: 41.586,
  lng: -93.664,
  locationPrecision: 'exact',
  marketId: MARKET_ID,
  distributorIds: [],
  supplierIds: [],
  ownerUserId: USER_ID,
  lastVisitAt: null,
  archived: false,
  externalId: null,
  licenseNumber: null,
});

export const buildContact = defineBuilder('contacts', {
  accountId: createUuid(),
  name: 'Marta Keane',
  title: 'Buyer',
  phone: '5155550142',
  email: null,
});

export const buildVisit = defineBuilder('visits', {
  accountId: createUuid(),
  userId: USER_ID,
  status: 'open',
  checkInAt: new Date().toISOString(),
  checkInLat: null,
  checkInLng: null,
  checkInAccuracyM: null,
  checkOutAt: null,
  distanceM: null,
  flagged: false,
});

export const buildNote = defineBuilder('notes', {
  accountId: createUuid(),
  visitId: null,
  userId: USER_ID,
  text: 'Wants a floor display in March.',
  source: 'typed',
  createdAt: new Date().toISOString(),
});

export const buildNotification = defineBuilder('notifications', {
  userId: USER_ID,
  type: 'system',
  code: 'test_message',
  params: {},
  title: 'Welcome',
  body: 'Your account is ready.',
  subjectType: null,
  subjectId: null,
  read: false,
  createdAt: new Date().toISOString(),
});

export const buildPlannedVisit = defineBuilder('plannedVisits', {
  userId: USER_ID,
  accountId: createUuid(),
  date: '2030-05-01',
  order: 0,
  note: null,
});

export const buildPhoneCall = defineBuilder('phoneCalls', {
  accountId: createUuid(),
  userId: USER_ID,
  contactId: null,
  outcome: 'connected',
  calledAt: new Date().toISOString(),
  durationSeconds: null,
  note: null,
});

export const buildFollowUp = defineBuilder('followUps', {
  accountId: createUuid(),
  userId: USER_ID,
  dueDate: '2020-05-01',
  text: 'Send the price list',
  completedAt: null,
});

export const buildDocument = defineBuilder('documents', {
  title: 'Solano spring range',
  kind: 'pitchbook',
  contentType: 'application/pdf',
  sizeBytes: 1_200_000,
  pageCount: 3,
  supplierId: null,
  marketIds: [],
  archived: false,
  createdAt: new Date().toISOString(),
});
