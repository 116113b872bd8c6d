import { endpoints, LEGAL_DOCUMENT_IDS } from '@carnation/contract';
import { Router } from 'express';
import type { ServerContext } from '../../core/context';
import { getRequestLanguage } from '../../core/requestLanguage';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { renderLegalPage } from './page';

function createLegalRouter({ config }: ServerContext): Router {
  const router = Router();
  for (const documentId of LEGAL_DOCUMENT_IDS) {
    router.get(`/${documentId}`, (request, response) => {
      const language = getRequestLanguage(request);
      response.vary('Accept-Language').send(renderLegalPage(config, documentId, language));
    });
  }
  return router;
}

export const legalModule: ServerModule = {
  routes: [defineRoute(endpoints.getOperator, ({ config }) => config.operator)],
  createRouter: createLegalRouter,
};
