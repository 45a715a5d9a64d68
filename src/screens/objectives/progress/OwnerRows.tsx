import { View } from 'react-native';

import { Avatar, ListRow, RowGroup } from '../../../components';
import type { OwnerProgress } from '../../../services/generatedApi';
import { ProgressSummary } from '../components/ProgressSummary';

export type NamedOwnerProgress = OwnerProgress & { name: string };

interface OwnerRowsProps {
  owners: NamedOwnerProgress[];
  selectedOwnerId: string | undefined;
  onSelect: (ownerUserId: string) => void;
}

export function OwnerRows({ owners, selectedOwnerId, onSelect }: OwnerRowsProps) {
  return (
    <RowGroup>
      {owners.map(({ ownerUserId, name, ...counts }) => (
        <ListRow
          key={ownerUserId ?? 'unassigned'}
          title={name}
          leading={<Avatar name={name} tone={ownerUserId ? 'primary' : 'neutral'} />}
          isSelected={ownerUserId === selectedOwnerId}
          onPress={ownerUserId ? () => onSelect(ownerUserId) : undefined}
        >
          <View className="mt-1.5">
            <ProgressSummary counts={counts} />
          </View>
        </ListRow>
      ))}
    </RowGroup>
  );
}
