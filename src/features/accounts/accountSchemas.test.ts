import { buildAccount } from '../../../testing/records';
import { accountFormSchema, contactFormSchema, findDuplicateAccount } from './accountSchemas';
import { getAccountFormInput } from './accountWrites';

const account = buildAccount({ name: 'Café Münster', address: '1220 Walnut St' });
const accountInput = getAccountFormInput(account);
const contactInput = { name: 'Marta Ortiz', title: '', phone: '', email: '' };

test.each([
  [{ name: ' A ' }, 'name'],
  [{ name: 'A'.repeat(121) }, 'name'],
  [{ address: ' ' }, 'address'],
  [{ lat: '90.1' }, 'lat'],
  [{ lat: '0x10' }, 'lat'],
  [{ lng: '-180.1' }, 'lng'],
  [{ lng: '' }, 'lng'],
  [{ marketId: '' }, 'marketId'],
])('the account form rejects %j', (fields, fieldName) => {
  const { error } = accountFormSchema.safeParse({ ...accountInput, ...fields });

  expect(error?.issues.map(issue => issue.path)).toEqual([[fieldName]]);
});

test('a coordinate can have a decimal comma', () => {
  expect(accountFormSchema.parse({ ...accountInput, lat: '41,5' }).lat).toBe(41.5);
});

test.each([
  [{ phone: 'call me' }, 'phone'],
  [{ phone: '555-01' }, 'phone'],
  [{ email: 'marta@' }, 'email'],
])('the contact form rejects %j', (fields, fieldName) => {
  const { error } = contactFormSchema.safeParse({ ...contactInput, ...fields });

  expect(error?.issues.map(issue => issue.path)).toEqual([[fieldName]]);
});

test('an empty phone and e-mail become null', () => {
  expect(contactFormSchema.parse(contactInput)).toMatchObject({ phone: null, email: null });
});

test('a duplicate is found despite case, accents and spacing', () => {
  expect(
    findDuplicateAccount([account], { name: 'CAFE  munster', address: '1220 walnut st' }),
  ).toBe(account);
});

test('the same name at another address is no duplicate', () => {
  expect(
    findDuplicateAccount([account], { name: account.name, address: '5 Court Ave' }),
  ).toBeUndefined();
});

test('an account is no duplicate of itself', () => {
  expect(findDuplicateAccount([account], account)).toBeUndefined();
});
