import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { LocationReporter } from '@/screens/profile/LocationReporter';
import { MyProfileScreen } from '@/screens/profile/MyProfileScreen';
import type { AreaRoutes } from '../types';

export type ProfileParamList = {
  EditProfile: undefined;
};

export const profileRoutes: AreaRoutes = {
  screens: { EditProfile: { getComponent: () => EditProfileScreen } },
  tabs: { Profile: { getComponent: () => MyProfileScreen } },
  sessionComponents: [{ component: LocationReporter, states: ['pending', 'rejected', 'approved'] }],
};
