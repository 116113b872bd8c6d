import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { getCity } from './directory';
import { upsertCities } from './repository';
import { listCities, listCountries } from './service';

export const citiesModule: ServerModule = {
  routes: [
    defineRoute(endpoints.listCountries, listCountries),
    defineRoute(endpoints.listCities, (_context, input) => listCities(input)),
    defineRoute(endpoints.getCity, (_context, { id }) => getCity(id)),
  ],
  loadReferenceData: upsertCities,
};
