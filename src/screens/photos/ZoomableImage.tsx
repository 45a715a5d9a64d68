import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '../../components';

const MAX_ZOOM = 6;
const BUTTON_ZOOM = 2.5;
/** Content is laid out this much larger and scaled down, so that it stays sharp when zoomed. */
export const OVERSAMPLING = 2;

export interface Size {
  width: number;
  height: number;
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Required for `renderOverlay` and the position of `onTap` to match the image. */
  aspectRatio?: number;
  /** `x` and `y` are fractions of the image. */
  onTap?: (x: number, y: number) => void;
  onError?: () => void;
  /** Draws over the image. `size` includes `OVERSAMPLING`. */
  renderOverlay?: (size: Size) => ReactNode;
}

/** Keeps content of `contentLength` covering the frame, or centered if it is smaller. */
function clampOffset(offset: number, contentLength: number, frameLength: number): number {
  'worklet';
  const limit = Math.max((contentLength - frameLength) / 2, 0);
  return Math.min(Math.max(offset, -limit), limit);
}

function fitContent(frame: Size, aspectRatio: number | undefined): Size {
  if (aspectRatio === undefined) return frame;
  const width = Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Fills its parent with an image that zooms by pinch or button, and pans by drag. */
export function ZoomableImage(props: ZoomableImageProps) {
  const { uri, label, aspectRatio, onTap, onError, renderOverlay } = props;
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const content = fitContent(frame, aspectRatio);
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveTo(x: number, y: number) {
    'worklet';
    offsetX.set(clampOffset(x, content.width * zoom.get(), frame.width));
    offsetY.set(clampOffset(y, content.height * zoom.get(), frame.height));
  }

  function toggleZoom() {
    zoom.set(withTiming(zoom.get() > 1 ? 1 : BUTTON_ZOOM));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const ratio = Math.min(Math.max(zoom.get() * scaleChange, 1), MAX_ZOOM) / zoom.get();
    const [x, y] = [focalX - frame.width / 2, focalY - frame.height / 2];
    zoom.set(zoom.get() * ratio);
    moveTo(x + (offsetX.get() - x) * ratio, y + (offsetY.get() - y) * ratio);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    moveTo(offsetX.get() + changeX, offsetY.get() + changeY);
  });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) =>
      onTap?.(
        0.5 + (x - frame.width / 2 - offsetX.get()) / (content.width * zoom.get()),
        0.5 + (y - frame.height / 2 - offsetY.get()) / (content.height * zoom.get()),
      ),
    );
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: zoom.get() / OVERSAMPLING },
    ],
  }));
  const size = { width: content.width * OVERSAMPLING, height: content.height * OVERSAMPLING };

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          testID="zoom-frame"
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[size, transform]}>
            {frame.width > 0 && (
              <>
                <Image
                  source={{ uri }}
                  resizeMode="contain"
                  style={StyleSheet.absoluteFill}
                  onError={onError}
                />
                {renderOverlay?.(size)}
              </>
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute bottom-2 right-2 rounded-field bg-scrim/60">
        <IconButton
          variant="header"
          icon="magnify-plus-outline"
          accessibilityLabel={t('photos.zoom')}
          onPress={toggleZoom}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
