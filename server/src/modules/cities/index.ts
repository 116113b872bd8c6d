import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { listCountries } from './countries';
import { getCity } from './directory';
import { upsertCities } from './repository';
import { listCities } from './search';

export const citiesModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listCountries, listCountries),
    defineRoute(endpoints.listCities, (_context, input) => listCities(input)),
    defineRoute(endpoints.getCity, (_context, { id }) => getCity(id)),
  ],
  loadReferenceData: upsertCities,
};
