import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ScreenBody } from '../../../components';

const MAX_PHOTO_HEIGHT_FRACTION = 0.36;

interface ResultLayoutProps {
  photo: ReactNode;
  aspectRatio: number;
  children: ReactNode;
}

/** Keeps the photo in view: above the counts in portrait, and beside them in landscape. */
export function ResultLayout({ photo, aspectRatio, children }: ResultLayoutProps) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const photoHeight = Math.min(width / aspectRatio, height * MAX_PHOTO_HEIGHT_FRACTION);
  return (
    <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
      <View
        className={isLandscape ? 'flex-1' : ''}
        style={isLandscape ? undefined : { height: photoHeight }}
      >
        {photo}
      </View>
      <View className={isLandscape ? 'w-1/2 max-w-[460px]' : 'flex-1'}>
        <ScreenBody>{children}</ScreenBody>
      </View>
    </View>
  );
}
