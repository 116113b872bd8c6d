// The entry point of release builds. Debug builds start from dev/phone/index.tsx.
import { registerRootComponent } from 'expo';
import App from './App';
import { parseReleaseApiUrl } from './src/services/apiUrl';
import { createNativeServices } from './src/services/native';

const services = createNativeServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => <App services={services} />);
