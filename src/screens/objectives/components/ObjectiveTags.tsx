import { View } from 'react-native';

import { Tag } from '../../../components';
import type { Objective } from '../../../features/objectives/objectives';
import { EVIDENCE_ICONS, useObjectiveText } from '../useObjectiveText';

export function ObjectiveTags({ objective }: { objective: Objective }) {
  const { supplierName, evidenceLabel, schedule, isUrgent } = useObjectiveText(objective);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {!!supplierName && <Tag tone="gold" label={supplierName} />}
      <Tag icon={EVIDENCE_ICONS[objective.evidence]} label={evidenceLabel} />
      <Tag icon="calendar-blank-outline" tone={isUrgent ? 'warning' : 'neutral'} label={schedule} />
    </View>
  );
}
