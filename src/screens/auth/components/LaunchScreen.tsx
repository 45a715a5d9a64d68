import { View } from 'react-native';

import { Logo } from '../../../components';

export function LaunchScreen() {
  return (
    <View className="flex-1 items-center justify-center bg-header">
      <Logo size={72} />
    </View>
  );
}
