import { buildRun, buildShelfPhoto, catalog, heron, solano } from '../../../testing/shelves';
import { computeShareChange, findLastSection } from './history';
import { needsCheck, summarizeShelf } from './shares';

const runs = [
  buildRun(0, 3, solano),
  buildRun(1, 1, solano),
  buildRun(2, 5, heron),
  buildRun(3, 1),
];

describe('summarizeShelf', () => {
  it('divides each brand by all facings, unmatched ones included', () => {
    const shares = summarizeShelf(runs, catalog).brands.map(({ brand, share }) => [brand, share]);

    expect(shares).toEqual([
      ['Blue Heron', 0.5],
      ['Solano', 0.4],
      ['', 0.1],
    ]);
  });

  it('counts neither competitors nor unmatched facings as ours', () => {
    expect(summarizeShelf(runs, catalog)).toMatchObject({ ourFacings: 4, ourShare: 0.4 });
  });

  it('has no share without facings', () => {
    expect(summarizeShelf([buildRun(0, 0, solano)], catalog).ourShare).toBeNull();
  });

  it('uses the current brand of a renamed product', () => {
    const run = buildRun(0, 1, solano, { brand: 'Solana' });

    expect(summarizeShelf([run], catalog).brands[0].brand).toBe('Solano');
  });
});

it.each([
  [{ confidence: 0.49 }, true],
  [{ confidence: 0.5 }, false],
  [{ confidence: 0.1, isConfirmed: true }, false],
])('needsCheck of %j is %s', (fields, expected) => {
  expect(needsCheck(buildRun(0, 1, solano, fields))).toBe(expected);
});

describe('computeShareChange', () => {
  const photo = buildShelfPhoto({ detections: runs });
  const earlier = buildShelfPhoto({
    visitId: 'earlier visit',
    takenAt: '2027-01-01T16:00:00Z',
    detections: [buildRun(0, 1, solano), buildRun(1, 3, heron)],
  });

  it('compares with the previous visit', () => {
    expect(computeShareChange(photo, [photo, earlier], catalog)).toBe(15);
  });

  it('ignores another section', () => {
    expect(computeShareChange(photo, [{ ...earlier, section: 'wine' }], catalog)).toBeNull();
  });
});

it("findLastSection returns the section of the user's own latest photo", () => {
  const photos = [
    buildShelfPhoto({ userId: 'rep', section: 'beer', takenAt: '2027-01-01T16:00:00Z' }),
    buildShelfPhoto({ userId: 'rep', section: 'wine', takenAt: '2027-01-02T16:00:00Z' }),
    buildShelfPhoto({ userId: 'colleague', section: 'cooler', takenAt: '2027-01-03T16:00:00Z' }),
  ];

  expect(findLastSection(photos, 'rep')).toBe('wine');
});
