import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton, Text, useToast } from '../../components';
import { hasApproximateLocation, type Account } from '../../features/accounts/types';
import { VISIT_STATUSES, type VisitStatusContext } from '../../features/accounts/visitStatus';
import { AccountClusters, type MapItem } from '../../features/map/AccountClusters';
import { containsPoint, createRegionAround, fitRegion } from '../../features/map/regions';
import { useDebouncedValue, type PositionState } from '../../hooks';
import { useFormatters } from '../../i18n';
import {
  usePlatform,
  type Coordinates,
  type MapHandle,
  type MapMarker,
  type MapView as MapViewType,
} from '../../platform';
import { useTheme } from '../../theme';
import { ColocatedAccountsSheet } from './ColocatedAccountsSheet';
import { MapLegend } from './MapLegend';
import { AccountPin, ClusterMarker } from './markers';
import { useInitialRegion } from './useInitialRegion';

/** Clustering is rebuilt once typing pauses, not on every key. */
const RECLUSTER_DELAY_MS = 250;
const NEIGHBORHOOD_SPAN_DEGREES = 0.02;

/** Drops the hundreds of a large count, which do not fit in a marker. */
function roundForMarker(count: number): number {
  return count < 1000 ? count : Math.round(count / 1000) * 1000;
}

interface AccountMapProps {
  MapView: MapViewType;
  accounts: readonly Account[];
  /** When this changes and no result is in view, the map moves to the results. */
  searchKey: string;
  statusContext: VisitStatusContext;
  positionState: PositionState;
  onOpen: (accountId: string) => void;
  onLoadError: () => void;
}

export function AccountMap(props: AccountMapProps) {
  const { MapView, statusContext, positionState, onOpen, onLoadError } = props;
  const { position, requestPosition } = positionState;
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { device } = usePlatform();
  const { formatCompact } = useFormatters();
  const showToast = useToast();
  const accounts = useDebouncedValue(props.accounts, RECLUSTER_DELAY_MS);
  const searchKey = useDebouncedValue(props.searchKey, 2 * RECLUSTER_DELAY_MS);
  const mapRef = useRef<MapHandle>(null);
  const initialRegion = useInitialRegion({ accounts, position });
  const [region, setRegion] = useState(initialRegion);
  const [widthDp, setWidthDp] = useState(useWindowDimensions().width);
  const [colocatedAccounts, setColocatedAccounts] = useState<Account[]>([]);
  const clusters = useMemo(
    () => new AccountClusters(accounts, statusContext),
    [accounts, statusContext],
  );

  function fitAccounts() {
    const fittedRegion = fitRegion(accounts);
    if (fittedRegion) mapRef.current?.moveToRegion(fittedRegion);
  }

  const revealResults = useEffectEvent(() => {
    if (!accounts.some(account => containsPoint(region, account))) fitAccounts();
  });
  useEffect(() => revealResults(), [searchKey]);

  async function centerOnPosition() {
    const fix = await requestPosition();
    if (fix) {
      mapRef.current?.moveToRegion(createRegionAround(fix, NEIGHBORHOOD_SPAN_DEGREES));
      return;
    }
    const { openSettings } = device;
    const action = openSettings
      ? { label: t('map.openSettings'), onPress: openSettings }
      : undefined;
    showToast({ tone: 'warning', message: t('map.noPosition'), action });
  }

  /** Zooms in until the cluster splits, or lists its accounts if no zoom level splits it. */
  function expandCluster(clusterId: number, { lat, lng }: Coordinates) {
    const lngDelta = clusters.getExpansionSpan(clusterId, widthDp);
    if (lngDelta === null) {
      setColocatedAccounts(clusters.getAccounts(clusterId));
      return;
    }
    const latDelta = (lngDelta * region.latDelta) / region.lngDelta;
    mapRef.current?.moveToRegion({ lat, lng, latDelta, lngDelta });
  }

  function createMarker(item: MapItem): MapMarker {
    if (item.kind === 'cluster') {
      const { clusterId, accountCount, statusCounts, lat, lng } = item;
      return {
        id: `cluster/${clusterId}/${VISIT_STATUSES.map(status => statusCounts[status])}/${scheme}`,
        lat,
        lng,
        anchor: 'center',
        accessibilityLabel: t('map.cluster', { count: accountCount }),
        content: (
          <ClusterMarker
            label={formatCompact(roundForMarker(accountCount))}
            statusCounts={statusCounts}
          />
        ),
        onPress: () => expandCluster(clusterId, item),
      };
    }
    const { id, name, lat, lng } = item.account;
    const { status } = item;
    const isApproximate = hasApproximateLocation(item.account);
    return {
      id: `account/${id}/${status}/${isApproximate}`,
      lat,
      lng,
      anchor: isApproximate ? 'center' : 'bottom',
      accessibilityLabel: t(isApproximate ? 'map.approximatePin' : 'map.pin', {
        name,
        status: t(`accounts.status.${status}`),
      }),
      content: <AccountPin status={status} isApproximate={isApproximate} />,
      onPress: () => onOpen(id),
    };
  }

  return (
    <>
      <View
        className="flex-1 overflow-hidden"
        onLayout={event => setWidthDp(event.nativeEvent.layout.width || widthDp)}
      >
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          markers={clusters.getItems(region, widthDp).map(createMarker)}
          userPosition={position}
          colorScheme={scheme}
          accessibilityLabel={t('map.label')}
          onRegionChange={setRegion}
          onLoadError={onLoadError}
        />
        <View className="absolute right-3 top-3 gap-2">
          <IconButton
            variant="outline"
            icon="crosshairs-gps"
            accessibilityLabel={t('map.myPosition')}
            onPress={centerOnPosition}
          />
          <IconButton
            variant="outline"
            icon="fit-to-screen-outline"
            accessibilityLabel={t('map.showAll')}
            onPress={fitAccounts}
          />
        </View>
        <View
          pointerEvents="none"
          className="absolute top-3 self-center rounded-full border border-border bg-card px-3 py-1.5"
        >
          <Text variant="captionStrong" aria-live="polite">
            {t('accounts.count', { count: accounts.length })}
          </Text>
        </View>
      </View>
      <MapLegend />
      <ColocatedAccountsSheet
        accounts={colocatedAccounts}
        statusContext={statusContext}
        position={position}
        onOpen={onOpen}
        onClose={() => setColocatedAccounts([])}
      />
    </>
  );
}
