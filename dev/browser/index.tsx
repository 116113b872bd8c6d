import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { BrowserApp } from './BrowserApp';
import { launchParameters } from './launchParameters';
import { mountControlPanel } from './panel/mountControlPanel';
import { PreviewPage } from './panel/PreviewPage';

if (launchParameters.isAppOnly) {
  registerRootComponent(BrowserApp);
  mountControlPanel();
} else {
  registerRootComponent(PreviewPage);
}
