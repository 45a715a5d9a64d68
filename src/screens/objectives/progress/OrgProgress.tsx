import { QueryState } from '../../../components';
import type { Objective } from '../../../features/objectives/objectives';
import type { ProgressFilter } from '../../../features/objectives/progress';
import { useAccountProgressPagesInfiniteQuery } from '../../../features/objectives/reviewApi';
import { useListOwnerProgressQuery } from '../../../services/generatedApi';
import { LoadMoreButton } from '../../interactions/LoadMoreButton';
import { ObjectiveBrief } from '../components/ObjectiveBrief';
import { AccountProgressRows } from './AccountProgressRows';
import { ProgressReview } from './ProgressReview';

function AccountPages(filters: ProgressFilter & { objectiveId: string }) {
  const query = useAccountProgressPagesInfiniteQuery(filters);
  return (
    <>
      <QueryState query={query} isCompact>
        {({ pages }) => <AccountProgressRows accounts={pages.flatMap(page => page.items)} />}
      </QueryState>
      <LoadMoreButton query={query} />
    </>
  );
}

/** A manager's review. It covers more than the replica holds, so it needs a connection. */
export function OrgProgress({ objective }: { objective: Objective }) {
  const query = useListOwnerProgressQuery({ objectiveId: objective.id });
  return (
    <>
      {!query.currentData && <ObjectiveBrief objective={objective} />}
      <QueryState query={query} offlineIcon="target">
        {({ items }) => (
          <ProgressReview
            objective={objective}
            owners={items}
            renderAccounts={filter => <AccountPages objectiveId={objective.id} {...filter} />}
          />
        )}
      </QueryState>
    </>
  );
}
