import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { Icon, joinClasses, toggleValue } from '../../../components';
import type { Facing } from '../../../features/shelf/facings';

const CROP_HEIGHT = 112;
const MAX_CROP_WIDTH = 140;

/** The photo that facings are cropped from. `uri` is undefined until it is downloaded. */
export interface CropSource {
  uri: string | undefined;
  aspectRatio: number;
}

function FacingCrop({ box, source }: { box: number[]; source: CropSource }) {
  const [x, y, width, height] = box;
  const photoHeight = Math.min(CROP_HEIGHT / height, MAX_CROP_WIDTH / (width * source.aspectRatio));
  const photoWidth = photoHeight * source.aspectRatio;
  if (!source.uri) return <Icon name="image-outline" />;
  return (
    <View
      className="overflow-hidden"
      style={{ width: width * photoWidth, height: height * photoHeight }}
    >
      <Image
        source={{ uri: source.uri }}
        style={[
          styles.photo,
          { width: photoWidth, height: photoHeight, left: -x * photoWidth, top: -y * photoHeight },
        ]}
      />
    </View>
  );
}

interface FacingGridProps {
  facings: Facing[];
  source: CropSource;
  selectedKeys: string[];
  onChange: (selectedKeys: string[]) => void;
}

export function FacingGrid({ facings, source, selectedKeys, onChange }: FacingGridProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {facings.map(({ key, box }, index) => {
        const isSelected = selectedKeys.includes(key);
        return (
          <Pressable
            key={key}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('shelf.review.facing', { number: index + 1 })}
            onPress={() => onChange(toggleValue(selectedKeys, key))}
            className={joinClasses(
              'min-w-[62px] items-center gap-1.5 rounded-field border-2 p-1.5 active:opacity-70',
              isSelected ? 'border-primary bg-primary/5' : 'border-border',
            )}
          >
            <View className="justify-center" style={styles.crop}>
              <FacingCrop box={box} source={source} />
            </View>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? 'primary' : 'muted'}
              size={20}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { height: CROP_HEIGHT },
  photo: { position: 'absolute' },
});
