import type { ServerModule } from '../core/serverModule';
import { accountModule } from './account';
import { authModule } from './auth';
import { chatModule } from './chat';
import { citiesModule } from './cities';
import { premiumModule } from './premium';
import { relationsModule } from './relations';
import { uploadsModule } from './uploads';

/** Reference data loads, and subscribers run, in this order. */
export const serverModules: ServerModule[] = [
  citiesModule,
  authModule,
  uploadsModule,
  accountModule,
  relationsModule,
  chatModule,
  premiumModule,
];
