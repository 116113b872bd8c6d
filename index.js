// The entry point of release builds. Debug builds start from dev/phone/index.tsx.
import { registerRootComponent } from 'expo';
import App from './App';
import { startPhoneNotifications } from './src/screens/notifications/startPhoneNotifications';
import { parseReleaseApiUrl } from './src/services/apiUrl';
import { createNativeServices } from './src/services/native';
import { NativeLayoutDirection } from './src/services/native/NativeLayoutDirection';

const services = createNativeServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

startPhoneNotifications(services);
registerRootComponent(() => (
  <NativeLayoutDirection>
    <App services={services} />
  </NativeLayoutDirection>
));
