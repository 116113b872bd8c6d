import { accountEndpoints } from './areas/account';
import { authEndpoints } from './areas/auth';
import { chatEndpoints } from './areas/chat';
import { cityEndpoints } from './areas/cities';
import { memberEndpoints } from './areas/members';
import { relationEndpoints } from './areas/relations';
import { reportEndpoints } from './areas/reports';
import { uploadEndpoints } from './areas/uploads';

export const endpoints = {
  ...accountEndpoints,
  ...authEndpoints,
  ...chatEndpoints,
  ...cityEndpoints,
  ...memberEndpoints,
  ...relationEndpoints,
  ...reportEndpoints,
  ...uploadEndpoints,
};

export type Endpoints = typeof endpoints;
