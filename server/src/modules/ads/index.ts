import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { createAd, deleteAd, listAds, listManagedAds, updateAd } from './service';

export const adsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listAds, listAds),
    defineRoute(endpoints.listManagedAds, listManagedAds),
    defineRoute(endpoints.createAd, createAd),
    defineRoute(endpoints.updateAd, updateAd),
    defineRoute(endpoints.deleteAd, deleteAd),
  ],
};
