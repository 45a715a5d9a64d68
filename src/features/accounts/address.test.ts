import { splitAddress } from './address';

test('an address splits into its street, city and locality', () => {
  expect(splitAddress('410 Locust St,Des Moines, IA 50309')).toEqual({
    street: '410 Locust St',
    city: 'Des Moines',
    locality: 'Des Moines, IA 50309',
  });
});

test('an address without a comma is all street', () => {
  expect(splitAddress('Airport Terminal')).toEqual({
    street: 'Airport Terminal',
    city: '',
    locality: '',
  });
});
