import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, IconTile, ListRow } from '../../../components';
import type { Stop } from '../../../features/plan/stops';
import { useExternalApps, usePosition } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { computeDistanceM } from '../../../utils/geo';
import { CallAccountButton } from '../../calls/CallAccountButton';
import { useStopSummary } from '../../plan/stopAppearance';
import { useStartVisit } from '../../visits/useStartVisit';

interface NextStopProps {
  stop: Stop;
  index: number;
  onOpen: () => void;
}

export function NextStop({ stop, index, onOpen }: NextStopProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { position } = usePosition();
  const { openAddress } = useExternalApps();
  const { startVisit, isStarting } = useStartVisit();
  const getSummary = useStopSummary(stop.date);
  const { account } = stop;
  const distance = position && formatDistance(computeDistanceM(position, account));
  return (
    <View className="bg-primary/12">
      <ListRow
        overline={[t('home.visits.nextStop'), distance].filter(Boolean).join(' · ')}
        leading={<IconTile isFilled text={String(index + 1)} />}
        title={account.name}
        subtitle={getSummary(stop)}
        onPress={onOpen}
      />
      <View className="flex-row gap-2 px-4 pb-4">
        <Button
          size="medium"
          icon="map-marker-check"
          label={t('visits.start')}
          isLoading={isStarting}
          onPress={() => startVisit(account.id)}
          className="flex-1"
        />
        <IconButton
          variant="outline"
          icon="directions"
          accessibilityLabel={t('accounts.overview.openInMaps', { address: account.address })}
          onPress={() => openAddress(account.address)}
        />
        <CallAccountButton account={account} />
      </View>
    </View>
  );
}
