import { ArticleScreen } from '@/screens/rights/ArticleScreen';
import { ArticleFormScreen } from '@/screens/rights/editor/ArticleFormScreen';
import { ArticlesScreen } from '@/screens/rights/editor/ArticlesScreen';
import { RightsCountriesScreen } from '@/screens/rights/editor/RightsCountriesScreen';
import { RightsFormScreen } from '@/screens/rights/editor/RightsFormScreen';
import { RightsScreen } from '@/screens/rights/RightsScreen';
import { BROWSING_STATES } from '../accountStates';
import type { AreaRoutes } from '../types';

export type RightsParamList = {
  Rights: { countryCode?: string } | undefined;
  Article: { articleId: string };
  RightsCountries: undefined;
  RightsForm: { countryCode: string };
  Articles: undefined;
  ArticleForm: { articleId: string } | undefined;
};

const READER_STATES = ['new', 'rejected', ...BROWSING_STATES] as const;

export const rightsRoutes: AreaRoutes = {
  screens: {
    Rights: { getComponent: () => RightsScreen, states: READER_STATES },
    Article: { getComponent: () => ArticleScreen, states: READER_STATES },
    RightsCountries: { getComponent: () => RightsCountriesScreen, isModeratorOnly: true },
    RightsForm: { getComponent: () => RightsFormScreen, isModeratorOnly: true },
    Articles: { getComponent: () => ArticlesScreen, isModeratorOnly: true },
    ArticleForm: { getComponent: () => ArticleFormScreen, isModeratorOnly: true },
  },
};
