import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import {
  deriveHighRiskCountries,
  getEditableRights,
  getRights,
  listHighRiskCountries,
  updateRights,
} from './service';

export const rightsModule: ServerModule = {
  routes: [
    defineRoute(endpoints.getRights, getRights),
    defineRoute(endpoints.listHighRiskCountries, listHighRiskCountries),
    defineRoute(endpoints.getEditableRights, getEditableRights),
    defineRoute(endpoints.updateRights, updateRights),
  ],
  loadReferenceData: deriveHighRiskCountries,
};
