import { shallowEqual } from 'react-redux';

import type { Coordinates } from '../../platform';
import { createRecord, deleteRecord, updateRecord, type RecordOf, type Write } from '../../sync';
import type { AccountFormInput, AccountFormValues, ContactFormValues } from './accountSchemas';
import type { Account, Contact } from './types';

type Market = Pick<RecordOf<'markets'>, 'centerLat' | 'centerLng'>;

function pickChangedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const keys = Object.keys(after) as (keyof Fields)[];
  const changedKeys = keys.filter(key => !shallowEqual(before[key], after[key]));
  return Object.fromEntries(changedKeys.map(key => [key, after[key]])) as Partial<Fields>;
}

/** The form shows coordinates only if a person set them; empty ones stand for a geocoded pin. */
function getFormCoordinates({ lat, lng, locationPrecision }: Account) {
  return locationPrecision === 'exact' ? { lat, lng } : { lat: null, lng: null };
}

export function getAccountFormInput(account: Account): AccountFormInput {
  const { name, channel, tier, address, marketId, distributorIds, ownerUserId } = account;
  const { lat, lng } = getFormCoordinates(account);
  return {
    name,
    channel,
    tier,
    address,
    marketId,
    distributorIds,
    ownerUserId,
    lat: lat?.toString() ?? '',
    lng: lng?.toString() ?? '',
    licenseNumber: account.licenseNumber ?? '',
  };
}

function getExactLocation({ lat, lng }: Pick<AccountFormValues, 'lat' | 'lng'>) {
  return lat === null || lng === null ? null : { lat, lng, locationPrecision: 'exact' as const };
}

/** Without coordinates, the account sits at the center of `market` until the server geocodes it. */
export function buildCreateAccountWrite(
  id: string,
  values: AccountFormValues,
  market: Market,
): Write {
  const location = getExactLocation(values) ?? {
    lat: market.centerLat,
    lng: market.centerLng,
    locationPrecision: 'market' as const,
  };
  const defaults = { supplierIds: [], lastVisitAt: null, archived: false, externalId: null };
  return {
    endpoint: 'createAccount',
    args: { accountCreate: { id, ...values } },
    changes: [createRecord('accounts', { id, ...defaults, ...values, ...location })],
  };
}

/**
 * Sends only the fields that differ from `account`, the record that the form was opened with.
 * Returns null if there are none.
 */
export function buildUpdateAccountWrite(account: Account, values: AccountFormValues): Write | null {
  const { lat, lng, ...otherValues } = values;
  const fields = pickChangedFields(account, otherValues);
  const hasNewCoordinates = !shallowEqual(getFormCoordinates(account), { lat, lng });
  if (!hasNewCoordinates && Object.keys(fields).length === 0) return null;
  // A new address alone makes the server geocode again, which would drop coordinates in the form.
  const coordinates = hasNewCoordinates || fields.address ? { lat, lng } : {};
  return {
    endpoint: 'updateAccount',
    args: { accountId: account.id, accountUpdate: { ...fields, ...coordinates } },
    changes: [updateRecord('accounts', account.id, { ...fields, ...getExactLocation(values) })],
  };
}

export function buildSetArchivedWrite(accountId: string, archived: boolean): Write {
  return {
    endpoint: 'updateAccount',
    args: { accountId, accountUpdate: { archived } },
    changes: [updateRecord('accounts', accountId, { archived })],
  };
}

export function buildMoveAccountWrite(accountId: string, { lat, lng }: Coordinates): Write {
  return {
    endpoint: 'updateAccount',
    args: { accountId, accountUpdate: { lat, lng } },
    changes: [updateRecord('accounts', accountId, { lat, lng, locationPrecision: 'exact' })],
  };
}

export function buildCreateContactWrite(contact: Contact): Write {
  return {
    endpoint: 'createContact',
    args: { contactCreate: contact },
    changes: [createRecord('contacts', contact)],
  };
}

export function buildUpdateContactWrite(contact: Contact, values: ContactFormValues): Write {
  const fields = pickChangedFields(contact, values);
  return {
    endpoint: 'updateContact',
    args: { contactId: contact.id, contactUpdate: fields },
    changes: [updateRecord('contacts', contact.id, fields)],
  };
}

export function buildDeleteContactWrite(contactId: string): Write {
  return {
    endpoint: 'deleteContact',
    args: { contactId },
    changes: [deleteRecord('contacts', contactId)],
  };
}
