import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { useIsMotionEnabled } from '../theme';
import { joinClasses } from './joinClasses';
import { RowGroup } from './RowGroup';

const PULSE_DURATION_MS = 700;

/** A pulsing placeholder; `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionEnabled = useIsMotionEnabled();
  useEffect(() => {
    if (!isMotionEnabled) return undefined;
    const createFade = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([createFade(0.45), createFade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionEnabled, opacity]);
  return (
    <View className={joinClasses('overflow-hidden', className)}>
      <Animated.View style={{ opacity }}>
        <View className="h-screen bg-muted/15" />
      </Animated.View>
    </View>
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-4">
            <Skeleton className="h-10 w-10 rounded-field" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
