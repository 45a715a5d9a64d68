import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { VISIT_STATUSES } from '../../features/accounts/visitStatus';
import { StatusDot } from './markers';

/** Sits below the map, so that it never covers the provider's attribution. */
export function MapLegend() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1.5 border-t border-border bg-card px-4 py-2.5">
      {VISIT_STATUSES.map(status => (
        <View key={status} className="flex-row items-center gap-1.5">
          <StatusDot status={status} />
          <Text variant="caption" color="foreground">
            {t(`accounts.status.${status}`)}
          </Text>
        </View>
      ))}
      <View className="flex-row items-center gap-1.5">
        <View className="h-4 w-4 rounded-full border border-dashed border-muted" />
        <Text variant="caption" color="foreground">
          {t('map.approximate')}
        </Text>
      </View>
    </View>
  );
}
