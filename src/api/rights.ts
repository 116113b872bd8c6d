import {
  endpoints,
  HOUR_MS,
  type Article,
  type ArticleKind,
  type HighRiskCountry,
} from '@carnation/contract';
import { useLanguage } from '@/i18n/useLanguage';
import { getActiveLanguage } from '@/i18n';
import { removeEntity, setEndpointData } from './cache';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';

/** What a member read before a trip must still be cached when they arrive without a connection. */
const OFFLINE_OPTIONS = { gcTime: Infinity };

export function useRights(countryCode: string | undefined): ApiQuery<'getRights'> {
  const input = { countryCode: countryCode?.toUpperCase() ?? '', language: useLanguage() };
  return useEndpointQuery(endpoints.getRights, input, {
    ...OFFLINE_OPTIONS,
    enabled: !!countryCode,
  });
}

export function useHighRiskCountries(): ApiQuery<'listHighRiskCountries'> {
  return useEndpointQuery(
    endpoints.listHighRiskCountries,
    { language: useLanguage() },
    { staleTime: HOUR_MS, keepsPreviousData: true },
  );
}

/** Returns undefined unless `countryCode` is in the cached list of high-risk countries. */
export function useHighRiskCountry(
  countryCode: string | null | undefined,
): HighRiskCountry | undefined {
  return useHighRiskCountries().data?.items.find(country => country.countryCode === countryCode);
}

export function useEditableRights(countryCode: string): ApiQuery<'getEditableRights'> {
  return useEndpointQuery(endpoints.getEditableRights, { countryCode }, { gcTime: 0 });
}

export function useUpdateRights(): ApiMutation<'updateRights'> {
  return useEndpointMutation(endpoints.updateRights, {
    invalidates: [endpoints.getRights, endpoints.listHighRiskCountries, endpoints.listCountries],
  });
}

export function useArticles(filter: {
  countryCode?: string;
  kind?: ArticleKind;
}): ApiPagedQuery<'listArticles'> {
  return useEndpointPagedQuery(
    endpoints.listArticles,
    { ...filter, language: useLanguage() },
    OFFLINE_OPTIONS,
  );
}

export function useArticle(id: string): ApiQuery<'getArticle'> {
  return useEndpointQuery(endpoints.getArticle, { id, language: useLanguage() });
}

/** Caches a list item as the result of `useArticle`, so that it opens at once and offline. */
export function storeArticle(article: Article): void {
  setEndpointData(endpoints.getArticle, { id: article.id, language: getActiveLanguage() }, article);
}

export function useCreateArticle(): ApiMutation<'createArticle'> {
  return useEndpointMutation(endpoints.createArticle, { invalidates: [endpoints.listArticles] });
}

export function useUpdateArticle(): ApiMutation<'updateArticle'> {
  return useEndpointMutation(endpoints.updateArticle, {
    onSuccess: storeArticle,
    invalidates: [endpoints.listArticles],
  });
}

export function useDeleteArticle(): ApiMutation<'deleteArticle'> {
  return useEndpointMutation(endpoints.deleteArticle, {
    onSuccess: (_response, { id }) => removeEntity([endpoints.listArticles], id),
  });
}
