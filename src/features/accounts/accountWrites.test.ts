import { buildAccount, buildMarket } from '../../../testing/records';
import { accountFormSchema, type AccountFormInput } from './accountSchemas';
import {
  buildCreateAccountWrite,
  buildUpdateAccountWrite,
  getAccountFormInput,
} from './accountWrites';
import type { Account } from './types';

const exactAccount = buildAccount({ distributorIds: ['prairie'] });
const geocodedAccount = buildAccount({ locationPrecision: 'postal_code' });

function editForm(account: Account, fields: Partial<AccountFormInput>) {
  return accountFormSchema.parse({ ...getAccountFormInput(account), ...fields });
}

function getPatch(account: Account, fields: Partial<AccountFormInput>) {
  const write = buildUpdateAccountWrite(account, editForm(account, fields));
  return write && 'endpoint' in write && write.endpoint === 'updateAccount'
    ? write.args.accountUpdate
    : null;
}

test('an edit sends only the changed field', () => {
  expect(getPatch(exactAccount, { tier: 'C' })).toEqual({ tier: 'C' });
});

test('an unchanged form makes no write', () => {
  expect(buildUpdateAccountWrite(geocodedAccount, editForm(geocodedAccount, {}))).toBeNull();
});

test('a new address keeps the coordinates that the form shows', () => {
  const { lat, lng } = exactAccount;

  expect(getPatch(exactAccount, { address: '5 Court Ave' })).toEqual({
    address: '5 Court Ave',
    lat,
    lng,
  });
});

test('emptying the coordinates asks the server to geocode', () => {
  expect(getPatch(exactAccount, { lat: '', lng: '' })).toEqual({ lat: null, lng: null });
});

test('a new account without coordinates is shown at the center of its market', () => {
  const market = buildMarket({ centerLat: 42, centerLng: -91 });

  const write = buildCreateAccountWrite('id', editForm(geocodedAccount, {}), market);

  expect(write.changes?.[0].fields).toMatchObject({
    lat: 42,
    lng: -91,
    locationPrecision: 'market',
  });
});
