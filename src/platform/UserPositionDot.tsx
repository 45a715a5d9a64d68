import { View } from 'react-native';

export function UserPositionDot() {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-primary/20">
      <View className="h-5 w-5 rounded-full border-[3px] border-on-brand bg-brand" />
    </View>
  );
}
