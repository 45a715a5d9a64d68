import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Portal } from './Portal';

interface FullScreenLayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Draws the title bar over `children` instead of above them. */
  isBarFloating?: boolean;
  isBarHidden?: boolean;
}

/** A dark layer over the whole window, for the camera, a photo or a presentation. */
export function FullScreenLayer(props: FullScreenLayerProps) {
  const { title, onClose, children, isBarFloating, isBarHidden } = props;
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };

  return (
    <Portal title={title} isSheet={false} onRequestClose={onClose}>
      <View className="flex-1 bg-scrim" style={padding}>
        <View className="flex-1">
          {!isBarHidden && (
            <View
              className={`z-10 flex-row items-center gap-2 bg-scrim/80 px-2 py-1.5 ${
                isBarFloating ? 'absolute inset-x-0 top-0' : ''
              }`}
            >
              <IconButton
                icon="close"
                variant="header"
                accessibilityLabel={t('common.actions.close')}
                onPress={onClose}
              />
              <Text
                role="heading"
                variant="bodyStrong"
                color="onBrand"
                numberOfLines={1}
                className="flex-1"
              >
                {title}
              </Text>
            </View>
          )}
          {children}
        </View>
      </View>
    </Portal>
  );
}
