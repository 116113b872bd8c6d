import { endpoints } from '@carnation/contract';
import type {
  EndpointInput,
  ErrorBody,
  Photo,
  Report,
  ReportCaseDetail,
  ReportTargetType,
} from '@carnation/contract';
import { deleteAccount } from '@carnation/server/modules/personalData/deletion';
import { toPhoto } from '@carnation/server/storage/photoUrls';
import type { ApiResponse } from './apiClient';
import type { TestMember } from './memberFactory';
import { createPostFixtures } from './postFixtures';
import type { PostFixtures } from './postFixtures';
import type { TestServer } from './testServer';

type Target = { id: string };

export interface ModerationFixtures extends PostFixtures {
  moderator: TestMember;
  /** Resolves to the open case of `target`, or to undefined. */
  findCase(target: Target): Promise<ReportCaseDetail | undefined>;
  isFileStored(photo: Photo): Promise<boolean>;
  deleteAccount(member: Target): Promise<void>;
}

export function sendReport(
  reporter: TestMember,
  targetType: ReportTargetType,
  target: Target,
  input?: Partial<EndpointInput<typeof endpoints.createReport>>,
): Promise<ApiResponse<Report & ErrorBody>> {
  return reporter.api.send(endpoints.createReport, {
    targetType,
    targetId: target.id,
    reason: 'spam',
    ...input,
  });
}

/** Sends the reports concurrently and resolves to their HTTP statuses. */
export function sendReports(
  reporters: TestMember[],
  targetType: ReportTargetType,
  target: Target,
): Promise<number[]> {
  return Promise.all(
    reporters.map(async reporter => (await sendReport(reporter, targetType, target)).status),
  );
}

export async function createModerationFixtures(server: TestServer): Promise<ModerationFixtures> {
  const moderator = await server.createMember({ role: 'moderator' });
  return {
    ...createPostFixtures(server),
    moderator,
    async findCase(target) {
      const reportCases = await moderator.api.listAll(endpoints.listReportCases);
      const reportCase = reportCases.find(({ targetId }) => targetId === target.id);
      return reportCase && moderator.api.call(endpoints.getReportCase, { id: reportCase.id });
    },
    isFileStored: async photo =>
      (await fetch(toPhoto(server.context, photo).url, { method: 'HEAD' })).ok,
    deleteAccount: ({ id }) => deleteAccount(server.context, id),
  };
}
