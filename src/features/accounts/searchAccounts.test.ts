import { buildAccount, buildContact } from '../../../testing/records';
import { getNoonDaysAgo, STATUS_CONTEXT } from '../../../testing/visitStatus';
import { EMPTY_FILTERS, parseAccountFilters, type AccountFilters } from './accountFilters';
import { getAccountIndex } from './accountIndex';
import { searchAccounts, type AccountSearch } from './searchAccounts';

const cafe = buildAccount({
  name: 'Café Münster',
  address: '1220 Walnut St',
  channel: 'on_premise',
  tier: 'B',
  lat: 41.7,
  marketId: 'ames',
  distributorIds: ['prairie'],
  lastVisitAt: getNoonDaysAgo(3),
});
const joes = buildAccount({
  name: "Joe's Liquor",
  address: '88 Court Ave',
  lat: 41.6,
  supplierIds: ['solano'],
  ownerUserId: 'marcus',
  lastVisitAt: getNoonDaysAgo(30),
});
const alder = buildAccount({ name: 'alder Market', address: '5 Court Ave', lat: 41.8 });
const archived = buildAccount({ name: 'Closed Bar', address: '9 Elm Rd', archived: true });
const index = getAccountIndex(
  [joes, archived, cafe, alder],
  [buildContact({ accountId: joes.id, name: 'Zoë Peña', phone: '(515) 555-0142' })],
);

function findAccounts(search: Partial<AccountSearch>) {
  return searchAccounts(index, {
    query: '',
    filters: EMPTY_FILTERS,
    sort: 'name',
    position: null,
    statusContext: STATUS_CONTEXT,
    ...search,
  });
}

describe('query', () => {
  test.each([
    ['a name without its accents', 'cafe munster', [cafe]],
    ['a name without its apostrophe', 'joes', [joes]],
    ['an address', 'court', [alder, joes]],
    ['words from the name and the address', 'court market', [alder]],
    ['a contact', 'zoe pena', [joes]],
    ['a phone number in another format', '515.555.0142', [joes]],
    ['nothing for an unknown word', 'court tavern', []],
  ])('matches %s', (_description, query, expected) => {
    expect(findAccounts({ query })).toEqual(expected);
  });

  test('includes the matches that the server found', () => {
    expect(findAccounts({ query: 'lindqvist', additionalMatchIds: new Set([cafe.id]) })).toEqual([
      cafe,
    ]);
  });
});

describe('filters', () => {
  test.each<[Partial<AccountFilters>, unknown[]]>([
    [{ marketIds: ['ames'] }, [cafe]],
    [{ distributorIds: ['prairie'] }, [cafe]],
    [{ supplierIds: ['solano'] }, [joes]],
    [{ ownerIds: ['marcus'] }, [joes]],
    [{ channels: ['on_premise'] }, [cafe]],
    [{ tiers: ['A'] }, [alder, joes]],
    [{ statuses: ['overdue', 'recent'] }, [cafe, joes]],
    [{ notVisitedDays: 30 }, [alder, joes]],
    [{ notVisitedDays: 31 }, [alder]],
    [{ isArchived: true }, [archived]],
    [{ tiers: ['A'], statuses: ['overdue', 'recent'] }, [joes]],
  ])('%j', (filters, expected) => {
    expect(findAccounts({ filters: { ...EMPTY_FILTERS, ...filters } })).toEqual(expected);
  });

  test('saved criteria keep their valid fields and lose the others', () => {
    const filters = parseAccountFilters({ tiers: ['A'], statuses: ['retired'], unknownField: 1 });

    expect(filters).toEqual({ ...EMPTY_FILTERS, tiers: ['A'] });
  });
});

describe('sort', () => {
  test('by name ignores case and accents', () => {
    expect(findAccounts({})).toEqual([alder, cafe, joes]);
  });

  test('by distance puts the nearest first', () => {
    expect(findAccounts({ sort: 'distance', position: { lat: 41.5, lng: joes.lng } })).toEqual([
      joes,
      cafe,
      alder,
    ]);
  });

  test('by distance without a position is by name', () => {
    expect(findAccounts({ sort: 'distance' })).toEqual([alder, cafe, joes]);
  });

  test('by oldest visit puts the never visited first', () => {
    expect(findAccounts({ sort: 'oldestVisit' })).toEqual([alder, joes, cafe]);
  });

  test('by latest visit puts the never visited last', () => {
    expect(findAccounts({ sort: 'latestVisit' })).toEqual([cafe, joes, alder]);
  });
});
