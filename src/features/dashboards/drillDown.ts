import { UNASSIGNED, type DashboardView, type Dimension } from './view';

const DRILL_FILTERS = [
  { dimension: 'market', filterName: 'marketId' },
  { dimension: 'distributor', filterName: 'distributorId' },
  { dimension: 'rep', filterName: 'repId' },
] as const;

/** Returns `view` narrowed to one row of the breakdown. A null `id` is the unassigned row. */
export function drillDown(
  view: DashboardView,
  dimension: Exclude<Dimension, 'account'>,
  id: string | null,
): DashboardView {
  const [{ filterName }] = DRILL_FILTERS.filter(level => level.dimension === dimension);
  return { ...view, [filterName]: id ?? UNASSIGNED, groupBy: undefined };
}

/** Returns `view` without the drill-down filters below `dimension`. Null removes all of them. */
export function drillUp(view: DashboardView, dimension: Dimension | null): DashboardView {
  const levelIndex = DRILL_FILTERS.findIndex(level => level.dimension === dimension);
  return DRILL_FILTERS.slice(levelIndex + 1).reduce<DashboardView>(
    (result, { filterName }) => ({ ...result, [filterName]: undefined }),
    { ...view, groupBy: undefined },
  );
}

/** Returns `view` one drill-down level up, or null if it is at the top. */
export function getParentView(view: DashboardView): DashboardView | null {
  const deepestLevel = DRILL_FILTERS.filter(({ filterName }) => view[filterName]).pop();
  return deepestLevel
    ? { ...view, [deepestLevel.filterName]: undefined, groupBy: undefined }
    : null;
}
