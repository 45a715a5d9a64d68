import { AppRegistry, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import appJson from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

const { name, apiUrl, webUrl, googleMapsKeys } = appJson;
const platform = createNativePlatform({ hasGoogleMapsKey: googleMapsKeys[Platform.OS] !== '' });
const config = { apiUrl, webUrl };

function PhoneApp() {
  return (
    <GestureHandlerRootView>
      <App platform={platform} config={config} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(name, () => PhoneApp);
