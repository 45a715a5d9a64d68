import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon, Text } from '../../components';
import type { VisitStatus } from '../../features/accounts/visitStatus';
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

export function ClusterMarker({ label }: { label: string }) {
  return (
    <View className="rounded-full bg-brand/20 p-[5px]">
      <View className="h-9 min-w-9 items-center justify-center rounded-full border-2 border-primary bg-card px-1.5">
        <Text variant="secondaryStrong" color="primary" allowFontScaling={false}>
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
