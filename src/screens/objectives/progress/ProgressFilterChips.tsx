import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, SelectChip } from '../../../components';
import {
  PROGRESS_STATUSES,
  sumProgress,
  type ProgressFilter,
} from '../../../features/objectives/progress';
import type { NamedOwnerProgress } from './OwnerRows';

interface ProgressFilterChipsProps {
  owners: NamedOwnerProgress[];
  filter: ProgressFilter;
  onChange: (filter: ProgressFilter) => void;
}

export function ProgressFilterChips({ owners, filter, onChange }: ProgressFilterChipsProps) {
  const { t } = useTranslation();
  const { accountCount, doneCount, failedCount } = sumProgress(
    owners.filter(owner => !filter.ownerUserId || owner.ownerUserId === filter.ownerUserId),
  );
  const statusCounts = {
    open: accountCount - doneCount - failedCount,
    done: doneCount,
    failed: failedCount,
  };
  return (
    <ChipRow isWrapping>
      {(owners.length > 1 || !!filter.ownerUserId) && (
        <SelectChip
          label={t('objectives.review.rep')}
          emptyLabel={t('objectives.review.allReps')}
          options={owners.flatMap(({ ownerUserId: value, name: label }) =>
            value ? { value, label } : [],
          )}
          value={filter.ownerUserId}
          onChange={ownerUserId => onChange({ ...filter, ownerUserId: ownerUserId ?? undefined })}
        />
      )}
      {PROGRESS_STATUSES.map(status => (
        <Chip
          key={status}
          label={t(`objectives.status.${status}`)}
          count={statusCounts[status]}
          isSelected={status === filter.status}
          onPress={() =>
            onChange({ ...filter, status: status === filter.status ? undefined : status })
          }
        />
      ))}
    </ChipRow>
  );
}
