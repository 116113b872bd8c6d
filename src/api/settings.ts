import { endpoints, EXPORT_FILE_NAME } from '@carnation/contract';
import { showNotice } from '@/components/notices';
import { i18n } from '@/i18n';
import { withSystemDialog } from '@/services/appLock/backgroundLock';
import type { AppServices } from '@/services/appServices';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/stores/session';
import { removeEntity } from './cache';
import { callEndpoint } from './client';
import {
  useEndpointMutation,
  useEndpointPagedQuery,
  useEndpointQuery,
  type ApiMutation,
  type ApiPagedQuery,
  type ApiQuery,
} from './hooks';
import { storeMe } from './me';
import { signOut } from './session';

/** Runs in the background, so a failure shows no notice. */
export function useSaveLanguage(): ApiMutation<'updateMe'> {
  return useEndpointMutation(endpoints.updateMe, { onSuccess: storeMe, isErrorShownInline: true });
}

export function useOperator(): ApiQuery<'getOperator'> {
  return useEndpointQuery(endpoints.getOperator, {});
}

/** The deletion of an account with a very large following takes longer than other requests. */
const DELETION_TIMEOUT_MS = 120_000;

export function useDeleteAccount(): ApiMutation<'deleteAccount'> {
  const services = useServices();
  return useEndpointMutation(endpoints.deleteAccount, {
    timeoutMs: DELETION_TIMEOUT_MS,
    async onSuccess() {
      await signOut(services);
      showNotice(i18n.t('settings.deletion.deleted'));
    },
  });
}

export async function shareAccountExport({ apiUrl, files }: AppServices): Promise<void> {
  // The phone's downloader discards the body of a refusal.
  await callEndpoint(endpoints.checkExportLimit, {});
  const { path, downloadType } = endpoints.exportAccount;
  return withSystemDialog(() =>
    files.shareRemoteFile({
      fileName: EXPORT_FILE_NAME,
      mimeType: downloadType,
      url: apiUrl + path,
      token: useSession.getState().token ?? '',
    }),
  );
}

export function useCreateFeedback(): ApiMutation<'createFeedback'> {
  return useEndpointMutation(endpoints.createFeedback);
}

export function useFeedbackInbox(isResolved: boolean): ApiPagedQuery<'listFeedback'> {
  return useEndpointPagedQuery(endpoints.listFeedback, { isResolved });
}

export function useUpdateFeedback(): ApiMutation<'updateFeedback'> {
  return useEndpointMutation(endpoints.updateFeedback, {
    onSuccess: ({ id }) => removeEntity([endpoints.listFeedback], id),
    invalidates: [endpoints.listFeedback],
  });
}

export function useDailyUsage(): ApiPagedQuery<'listDailyUsage'> {
  return useEndpointPagedQuery(endpoints.listDailyUsage, {});
}
