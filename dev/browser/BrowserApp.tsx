import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import outfitBold from '@/assets/fonts/Outfit-Bold.ttf';
import outfitExtraBold from '@/assets/fonts/Outfit-ExtraBold.ttf';
import outfitMedium from '@/assets/fonts/Outfit-Medium.ttf';
import outfitRegular from '@/assets/fonts/Outfit-Regular.ttf';
import outfitSemiBold from '@/assets/fonts/Outfit-SemiBold.ttf';
import yesevaOneRegular from '@/assets/fonts/YesevaOne-Regular.ttf';
import { openLink } from '@/navigation/navigationRef';
import App from '../../App';
import { BrowserLayoutDirection } from './BrowserLayoutDirection';
import { browserServices } from './services';
import { launchParameters } from './launchParameters';
import './coveredScreens.css';

/** The native projects link these files at build time. */
const FONT_SOURCES = {
  'Outfit-Regular': outfitRegular,
  'Outfit-Medium': outfitMedium,
  'Outfit-SemiBold': outfitSemiBold,
  'Outfit-Bold': outfitBold,
  'Outfit-ExtraBold': outfitExtraBold,
  'YesevaOne-Regular': yesevaOneRegular,
};

export function BrowserApp(): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  useEffect(() => {
    if (launchParameters.link !== null) {
      openLink(launchParameters.link);
    }
  }, []);
  return areFontsLoaded ? (
    <BrowserLayoutDirection>
      <App services={browserServices} />
    </BrowserLayoutDirection>
  ) : null;
}
