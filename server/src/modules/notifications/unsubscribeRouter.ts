import { idSchema } from '@carnation/contract';
import type { Language } from '@carnation/contract';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import type { RequestHandler } from 'express';
import type { ServerContext } from '../../core/context';
import { getRequestLanguage } from '../../core/requestLanguage';
import { getMailTexts } from '../../mail/mailTexts';
import { findMailSubscription, upsertPreference } from './preferenceRepository';

const STYLE_SHEET = `
:root { color-scheme: light dark }
body { max-width: 26rem; margin: 15vh auto; padding: 1.5rem; font: 1.0625rem/1.5 system-ui, sans-serif }
button { min-height: 3rem; padding: 0 1.5rem; font: inherit }`;

/** The page has neither the name nor the colours of the app, because it stays in a browser's history. */
function renderPage(language: Language, pageName: 'confirm' | 'done' | 'invalid'): string {
  const texts = getMailTexts(language).unsubscribePages[pageName];
  const title = escapeHtml(texts.title);
  const form =
    'action' in texts
      ? `<form method="post"><button>${escapeHtml(texts.action)}</button></form>`
      : '';
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8"><meta name="robots" content="noindex"><meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,"><title>${title}</title><style>${STYLE_SHEET}</style>
<main dir="auto"><h1>${title}</h1><p>${escapeHtml(texts.message)}</p>${form}</main>
</html>`;
}

export function createUnsubscribeUrl({ config }: ServerContext, unsubscribeToken: string): string {
  return `${config.publicUrl}/unsubscribe/${unsubscribeToken}`;
}

/** Implements RFC 8058. Only a POST unsubscribes, because mail scanners open every link. */
export function createUnsubscribeRouter(context: ServerContext): Router {
  const handleRequest: RequestHandler = async (request, response) => {
    const token = idSchema.safeParse(request.params.token).data;
    const subscription = token && (await findMailSubscription(context, token));
    if (!subscription) {
      response.status(404).send(renderPage(getRequestLanguage(request), 'invalid'));
    } else if (request.method === 'POST') {
      await upsertPreference(context, subscription.memberId, {
        type: subscription.type,
        email: false,
      });
      response.send(renderPage(subscription.language, 'done'));
    } else {
      response.send(renderPage(subscription.language, 'confirm'));
    }
  };
  const router = Router();
  router.route('/unsubscribe/:token').get(handleRequest).post(handleRequest);
  return router;
}
