import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
