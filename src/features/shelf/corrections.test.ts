import { buildRun, heron, solano } from '../../../testing/shelves';
import {
  applyEdits,
  confirmFacings,
  labelFacings,
  removeFacings,
  setBrandFacings,
} from './corrections';
import { findFacingAt, findLookAlikes, listFacings } from './facings';

const createId = () => 'new';
const heronLabel = { productId: heron.id, brand: heron.brand };

describe('setBrandFacings', () => {
  it('adds to one run without confirming it', () => {
    const edits = setBrandFacings([buildRun(0, 1, solano), buildRun(1, 3, solano)], 6);

    expect(edits).toMatchObject([{ id: 'run-1', facings: 5, corrected: true, isConfirmed: false }]);
  });

  it('subtracts from the least certain run first', () => {
    const runs = [buildRun(0, 3, solano), buildRun(1, 1, solano, { confidence: 0.3 })];

    expect(setBrandFacings(runs, 2)).toMatchObject([
      { id: 'run-1', facings: 0 },
      { id: 'run-0', facings: 2 },
    ]);
  });

  it.each([4, 2])('restores the runs after a change to %i and back', total => {
    const runs = [buildRun(0, 2, solano), buildRun(1, 1, solano, { confidence: 0.3 })];
    const changed = applyEdits(runs, setBrandFacings(runs, total));

    const restored = applyEdits(changed, setBrandFacings(changed, 3));

    expect(restored.map(run => run.facings)).toEqual([2, 1]);
  });
});

it('relabelling a whole run keeps its id', () => {
  const edits = labelFacings(listFacings([buildRun(0, 2, solano)]), heronLabel, createId);

  expect(edits).toMatchObject([{ id: 'run-0', ...heronLabel, corrected: true, isConfirmed: true }]);
});

it('relabelling part of a run splits it', () => {
  const [first] = listFacings([buildRun(0, 3, solano)]);

  expect(labelFacings([first], heronLabel, createId)).toMatchObject([
    { id: 'run-0', brand: 'Solano', facings: 2, isConfirmed: false },
    { id: 'new', brand: 'Blue Heron', facings: 1, facingBoxes: [first.box], isConfirmed: true },
  ]);
});

it('confirming is not a correction', () => {
  const edits = confirmFacings(listFacings([buildRun(0, 2, solano)]), createId);

  expect(edits).toMatchObject([{ isConfirmed: true, corrected: false }]);
});

it('a removed run keeps its boxes for re-analysis but shows none', () => {
  const edits = removeFacings(listFacings([buildRun(0, 2, solano)]), createId);

  expect(edits[0].facingBoxes).toHaveLength(2);
  expect(listFacings(edits)).toEqual([]);
});

it('look-alikes are the unconfirmed runs of the same group', () => {
  const named = buildRun(0, 1);
  const runs = [
    named,
    buildRun(1, 1, undefined, { lookAlikeGroup: 0 }),
    buildRun(2, 1, heron, { lookAlikeGroup: 0, isConfirmed: true }),
    buildRun(3, 1),
  ];

  const lookAlikes = findLookAlikes(runs, listFacings([named]), 'Solano');

  expect(lookAlikes.map(facing => facing.detection.id)).toEqual(['run-1']);
});

it('findFacingAt returns the facing under a point', () => {
  const facings = listFacings([buildRun(0, 2), buildRun(1, 2)]);

  expect(findFacingAt(facings, 0.15, 0.3)).toBe(facings[3]);
});
