import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, Text } from '../../components';
import { VISIT_STATUSES, type VisitStatus } from '../../features/accounts/visitStatus';
import type { StatusCounts } from '../../features/map/AccountClusters';
import { COLORS, type ColorName } from '../../theme';
import { VISIT_STATUS_ICONS } from '../accounts/accountAppearance';

const STATUS_COLOR_NAMES = {
  planned: 'brand',
  recent: 'success',
  due: 'warning',
  overdue: 'dangerFill',
  never: 'muted',
} as const satisfies Record<VisitStatus, ColorName>;

/** Pins carry a white icon in both themes, so they always use the darker light-theme shades. */
function getStatusColor(status: VisitStatus): string {
  return COLORS.light[STATUS_COLOR_NAMES[status]];
}

interface AccountPinProps {
  status: VisitStatus;
  isApproximate: boolean;
}

/** An approximate pin is a disc in a dashed ring, without a point that claims an exact spot. */
export function AccountPin({ status, isApproximate }: AccountPinProps) {
  const color = getStatusColor(status);
  const outline = { stroke: COLORS.light.onBrand, strokeWidth: 2 };
  return (
    <View className="h-11 w-11">
      <Svg width={44} height={44} viewBox="0 0 44 44">
        {isApproximate ? (
          <>
            <Circle
              cx={22}
              cy={22}
              r={20}
              fill={color}
              fillOpacity={0.14}
              stroke={color}
              strokeDasharray="4 3"
              strokeWidth={1.5}
            />
            <Circle cx={22} cy={22} r={12} fill={color} {...outline} />
          </>
        ) : (
          <Path
            d="M22 43c-4-7-14-12-14-22a14 14 0 0 1 28 0c0 10-10 15-14 22z"
            fill={color}
            {...outline}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center pb-px">
        <Icon name={VISIT_STATUS_ICONS[status]} size={15} color="onBrand" />
      </View>
    </View>
  );
}

const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface ClusterMarkerProps {
  label: string;
  statusCounts: StatusCounts;
}

/** The ring is divided among the visit statuses of the cluster's accounts. */
export function ClusterMarker({ label, statusCounts }: ClusterMarkerProps) {
  const sumCounts = (statuses: readonly VisitStatus[]) =>
    statuses.reduce((sum, status) => sum + statusCounts[status], 0);
  const lengthPerAccount = RING_LENGTH / sumCounts(VISIT_STATUSES);
  return (
    <View className="h-11 w-11">
      <Svg width={44} height={44} viewBox="0 0 44 44">
        <Circle cx={22} cy={22} r={22} fill={COLORS.light.card} />
        {VISIT_STATUSES.map(
          (status, index) =>
            statusCounts[status] > 0 && (
              <Circle
                key={status}
                cx={22}
                cy={22}
                r={RING_RADIUS}
                fill="none"
                stroke={getStatusColor(status)}
                strokeWidth={4.5}
                strokeDasharray={[statusCounts[status] * lengthPerAccount, RING_LENGTH]}
                strokeDashoffset={-sumCounts(VISIT_STATUSES.slice(0, index)) * lengthPerAccount}
              />
            ),
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant={label.length > 3 ? 'tab' : 'secondaryStrong'}
          allowFontScaling={false}
          style={{ color: COLORS.light.foreground }}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusDot({ status }: { status: VisitStatus }) {
  return (
    <View
      className="h-4 w-4 items-center justify-center rounded-full"
      style={{ backgroundColor: getStatusColor(status) }}
    >
      <Icon name={VISIT_STATUS_ICONS[status]} size={10} color="onBrand" />
    </View>
  );
}
