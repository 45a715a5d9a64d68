import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { findFacingAt, type Facing } from '../../../features/shelf/facings';
import { needsCheck } from '../../../features/shelf/shares';
import type { Detection, ShelfPhoto } from '../../../features/shelf/types';
import { getShelfPhotoSource } from '../../../features/shelf/writes';
import { OVERSAMPLING, Photo, ZoomableImage, type Size } from '../../photos';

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
  const label = t('shelf.photos.label', { section: t(`shelf.sections.${photo.section}`) });

  const renderBoxes = (size: Size) => (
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
  );

  // The photo's size is unknown until the server has it.
  return (
    <View className="flex-1 bg-scrim">
      {uri && photo.width > 0 ? (
        <ZoomableImage
          uri={uri}
          label={label}
          aspectRatio={photo.width / photo.height}
          renderOverlay={renderBoxes}
          onTap={(x, y) => {
            const facing = findFacingAt(facings, x, y);
            if (facing) onPressFacing?.(facing);
          }}
        />
      ) : (
        <Photo
          {...getShelfPhotoSource(photo.id)}
          isZoomable
          accessibilityLabel={label}
          hasUploadBadge={false}
          className="flex-1"
        />
      )}
    </View>
  );
}
