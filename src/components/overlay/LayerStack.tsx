import { useEffect, type ReactNode } from 'react';
import { BackHandler, Modal, Platform, View } from 'react-native';
import { useTheme } from '../../theme';
import type { Layer } from './Portal';

interface LayerStackProps {
  /** Bottom to top; not empty. */
  layers: [id: string, layer: Layer][];
  /** Drawn above the top layer. */
  children: ReactNode;
}

/**
 * On the phone the layers are plain views, because iOS cannot present a modal or a system picker
 * while another modal is presented or dismissing. On the web, `Modal` traps focus and handles Escape.
 */
export function LayerStack({ layers, children }: LayerStackProps) {
  const { variables } = useTheme();
  const { onRequestClose } = layers[layers.length - 1][1];

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  const stack = (
    <View style={variables} className="absolute inset-0" onAccessibilityEscape={onRequestClose}>
      {layers.map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          className="absolute inset-0"
        >
          {layer.content}
        </View>
      ))}
      {children}
    </View>
  );
  if (Platform.OS !== 'web') return stack;
  return (
    <Modal transparent aria-labelledby="sheet-title" onRequestClose={onRequestClose}>
      {stack}
    </Modal>
  );
}
