import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { startPhoneNotifications } from '@/screens/notifications/startPhoneNotifications';
import { BrowserApp } from './BrowserApp';
import { browserServices } from './services';
import { launchParameters } from './launchParameters';
import { mountControlPanel } from './panel/mountControlPanel';
import { PreviewPage } from './panel/PreviewPage';
import { screenDriver } from './screenDriver';
import { usePreviewControls } from './services/previewControls';

// End-to-end tests run without the control panel and dispatch this event instead.
window.addEventListener('setPreviewControls', event =>
  usePreviewControls.setState((event as CustomEvent).detail),
);

window.screenDriver = screenDriver;

startPhoneNotifications(browserServices);

if (launchParameters.isAppOnly) {
  registerRootComponent(BrowserApp);
  mountControlPanel();
} else {
  registerRootComponent(PreviewPage);
}
