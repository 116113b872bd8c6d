import type { AppIconName } from '@/services/appIcon';
import calculator from './calculator.png';
import defaultIcon from './default.png';
import notes from './notes.png';
import weather from './weather.png';

/** Square image sources of 192 pixels. The SVG beside each is the master of the native icons. */
export const APP_ICON_PREVIEWS: Record<AppIconName, number> = {
  default: defaultIcon,
  notes,
  calculator,
  weather,
};
