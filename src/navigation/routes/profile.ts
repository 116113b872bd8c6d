import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { LocationReporter } from '@/screens/profile/LocationReporter';
import { MyProfileScreen } from '@/screens/profile/MyProfileScreen';
import { BROWSING_STATES } from '../accountStates';
import type { AreaRoutes } from '../types';

export type ProfileParamList = {
  EditProfile: undefined;
};

export const profileRoutes: AreaRoutes = {
  screens: {
    EditProfile: {
      getComponent: () => EditProfileScreen,
      states: ['rejected', ...BROWSING_STATES],
    },
  },
  tabs: { Profile: { getComponent: () => MyProfileScreen } },
  sessionComponents: [{ component: LocationReporter, states: ['pending', 'rejected', 'approved'] }],
};
