import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { clearLocation, setCityOverride, setLocation } from './location';
import { getMe } from './me';
import {
  addProfilePhoto,
  deleteProfilePhoto,
  reorderProfilePhotos,
  replaceProfilePhoto,
} from './photos';
import { submitOnboarding, updateMe } from './profile';

export const accountModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getMe, getMe),
    defineRoute(endpoints.submitOnboarding, submitOnboarding),
    defineRoute(endpoints.updateMe, updateMe),
    defineRoute(endpoints.addProfilePhoto, addProfilePhoto),
    defineRoute(endpoints.replaceProfilePhoto, replaceProfilePhoto),
    defineRoute(endpoints.deleteProfilePhoto, deleteProfilePhoto),
    defineRoute(endpoints.reorderProfilePhotos, reorderProfilePhotos),
    defineRoute(endpoints.setLocation, setLocation),
    defineRoute(endpoints.clearLocation, clearLocation),
    defineRoute(endpoints.setCityOverride, setCityOverride),
  ],
};
