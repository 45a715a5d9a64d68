import type { RecordOf } from '../../sync';
import { toPlainDate, toZonedDate, type PlainDate } from '../../utils/plainDates';
import { appliesToMarket } from '../interactions/interactions';

export type Objective = RecordOf<'objectives'>;
export type Execution = RecordOf<'objectiveExecutions'>;
type Market = RecordOf<'markets'>;

export const EVIDENCE_TYPES = ['photo', 'yes_no', 'number'] as const;
export const PHASES = ['running', 'scheduled', 'ended'] as const;
export type Phase = (typeof PHASES)[number];

function getPhaseOn({ startDate, endDate }: Objective, date: PlainDate): Phase {
  if (date < startDate) return 'scheduled';
  return date > endDate ? 'ended' : 'running';
}

/** An objective runs while it is within its dates in any of its `markets`, by their own clocks. */
export function getPhase(objective: Objective, markets: readonly Market[], nowMs: number): Phase {
  const phases = markets
    .filter(market => appliesToMarket(objective, market.id))
    .map(market => getPhaseOn(objective, toZonedDate(nowMs, market.timeZone)));
  return PHASES.find(phase => phases.includes(phase)) ?? getPhaseOn(objective, toPlainDate(nowMs));
}

export function compareByEndDate(first: Objective, second: Objective): number {
  return first.endDate.localeCompare(second.endDate) || first.title.localeCompare(second.title);
}

/** Returns the objectives that run in `market` now, the most urgent first. */
export function listMarketObjectives(
  objectives: readonly Objective[],
  market: Market,
  nowMs: number,
): Objective[] {
  return objectives
    .filter(objective => appliesToMarket(objective, market.id))
    .filter(objective => getPhase(objective, [market], nowMs) === 'running')
    .sort(compareByEndDate);
}

/** Returns the execution that counts for each pair of objective and account. */
export function listLatestExecutions(executions: readonly Execution[]): Execution[] {
  const oldestFirst = [...executions].sort(
    (first, second) => Date.parse(first.executedAt) - Date.parse(second.executedAt),
  );
  const entries = oldestFirst.map(each => [`${each.objectiveId}/${each.accountId}`, each] as const);
  return [...new Map(entries).values()];
}
