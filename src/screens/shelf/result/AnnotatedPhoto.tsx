import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { findFacingAt, type Facing } from '../../../features/shelf/facings';
import { needsCheck } from '../../../features/shelf/shares';
import type { Detection, ShelfPhoto } from '../../../features/shelf/types';
import { getShelfPhotoSource } from '../../../features/shelf/writes';
import { Photo } from '../../photos';
import { OVERSAMPLING, ZoomableView, type Size } from './ZoomableView';

const MAX_STROKE_WIDTH = 1.75 * OVERSAMPLING;

interface AnnotatedPhotoProps {
  photo: ShelfPhoto;
  /** The image on this device; undefined until it is downloaded. */
  uri: string | undefined;
  facings: Facing[];
  getColor: (detection: Detection) => string;
  onPressFacing?: (facing: Facing) => void;
}

function FacingBox({ facing, size, color }: { facing: Facing; size: Size; color: string }) {
  const [x, y, width, height] = facing.box;
  const strokeWidth = Math.min(MAX_STROKE_WIDTH, (width * size.width) / 12);
  return (
    <Rect
      x={x * size.width + strokeWidth / 2}
      y={y * size.height}
      width={width * size.width - strokeWidth}
      height={height * size.height}
      rx={strokeWidth * 2.5}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeDasharray={
        needsCheck(facing.detection) ? [strokeWidth * 2.5, strokeWidth * 2] : undefined
      }
    />
  );
}

/** Fills its parent with the zoomable photo and a box per facing; dashed boxes need a check. */
export function AnnotatedPhoto({
  photo,
  uri,
  facings,
  getColor,
  onPressFacing,
}: AnnotatedPhotoProps) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState<Size>();
  const label = t('shelf.photos.label', { section: t(`shelf.sections.${photo.section}`) });

  function renderContent() {
    // The photo's size is unknown until the server has it.
    if (!uri || !frame || photo.width === 0) {
      return (
        <Photo
          {...getShelfPhotoSource(photo.id)}
          accessibilityLabel={label}
          resizeMode="contain"
          hasUploadBadge={false}
          className="flex-1"
          style={uri ? styles.transparent : undefined}
        />
      );
    }
    const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
    const content = { width: photo.width * scale, height: photo.height * scale };
    const size = { width: content.width * OVERSAMPLING, height: content.height * OVERSAMPLING };
    return (
      <ZoomableView
        frame={frame}
        content={content}
        onTap={(x, y) => {
          const facing = findFacingAt(facings, x, y);
          if (facing) onPressFacing?.(facing);
        }}
      >
        <Image accessible source={{ uri }} aria-label={label} style={StyleSheet.absoluteFill} />
        <Svg {...size} aria-hidden testID="facing-boxes" style={StyleSheet.absoluteFill}>
          {facings.map(facing => (
            <FacingBox
              key={facing.key}
              facing={facing}
              size={size}
              color={getColor(facing.detection)}
            />
          ))}
        </Svg>
      </ZoomableView>
    );
  }

  return (
    <View className="flex-1 bg-scrim" onLayout={event => setFrame(event.nativeEvent.layout)}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ transparent: { backgroundColor: 'transparent' } });
