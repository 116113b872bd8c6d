// The entry point of debug builds: the native services, connected to the development server.
import { registerRootComponent } from 'expo';
import { startPhoneNotifications } from '@/screens/notifications/startPhoneNotifications';
import type { AppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/native';
import { NativeLayoutDirection } from '@/services/native/NativeLayoutDirection';
import App from '../../App';
import { billing } from './billing';

/** `npm run dev` sets the port. An Android device reaches it through `adb reverse`. */
const apiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`;

const services: AppServices = { ...createNativeServices(apiUrl), billing };

startPhoneNotifications(services);
registerRootComponent(() => (
  <NativeLayoutDirection>
    <App services={services} />
  </NativeLayoutDirection>
));
