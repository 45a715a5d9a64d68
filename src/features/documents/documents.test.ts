import { buildDocument } from '../../../testing/records';
import { filterDocuments } from './documents';

const documents = [
  buildDocument({ title: 'Solano Añejo', supplierId: 'solano' }),
  buildDocument({ title: 'Omaha prices', marketIds: ['omaha'] }),
  buildDocument({ title: 'Last year', archived: true }),
];

it.each([
  [{}, ['Omaha prices', 'Solano Añejo']],
  [{ supplierId: 'solano' }, ['Solano Añejo']],
  [{ marketId: 'des-moines' }, ['Solano Añejo']],
  [{ marketId: 'omaha' }, ['Omaha prices', 'Solano Añejo']],
  [{ searchText: 'anejo' }, ['Solano Añejo']],
])('applies the filter %j', (filter, expectedTitles) => {
  expect(filterDocuments(documents, filter).map(document => document.title)).toEqual(
    expectedTitles,
  );
});
