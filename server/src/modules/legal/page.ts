import {
  getLanguageDirection,
  getLegalTexts,
  LEGAL_DOCUMENT_IDS,
  LEGAL_REVISION_DATE,
} from '@carnation/contract';
import type { Language, LegalDocumentId, Operator } from '@carnation/contract';
import escapeHtml from 'escape-html';
import { marked } from 'marked';
import type { Config } from '../../core/config';

const STYLE_SHEET = `
:root { color-scheme: light dark; --accent: #D20236; --secondary: #666; --border: #E0E0E0 }
@media (prefers-color-scheme: dark) { :root { --accent: #FF6B8B; --secondary: #A8A8A8; --border: #333 } }
body { max-width: 42rem; margin: auto; padding: 1.5rem; font: 1.0625rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere }
header { color: var(--accent); font: bold 1.75rem Georgia, serif }
h1 { margin-bottom: 0; line-height: 1.2 }
h2 { margin: 2rem 0 0; font-size: 1.25rem }
li { margin: .5rem 0 }
a, ::marker { color: var(--accent) }
small { color: var(--secondary) }
address { font-style: normal }
nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; margin-top: 3rem; padding-top: 1rem; border-top: 1px solid var(--border) }
nav a { padding: .6rem 0 }`;

function renderOperator(title: string, { name, contactEmail }: Operator): string {
  const lines = [
    name && `<p>${escapeHtml(name)}</p>`,
    contactEmail &&
      `<p><a href="mailto:${escapeHtml(contactEmail)}">${escapeHtml(contactEmail)}</a></p>`,
  ].join('');
  return lines && `<h2>${escapeHtml(title)}</h2><address>${lines}</address>`;
}

/** The page loads no script, font or image. */
export function renderLegalPage(
  { operator, publicUrl }: Pick<Config, 'operator' | 'publicUrl'>,
  documentId: LegalDocumentId,
  language: Language,
): string {
  const { documents, updatedLabel, operatorTitle } = getLegalTexts(language);
  const title = escapeHtml(documents[documentId].title);
  const revisionDate = new Date(LEGAL_REVISION_DATE).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const links = LEGAL_DOCUMENT_IDS.filter(id => id !== documentId).map(
    id => `<a href="${escapeHtml(publicUrl)}/${id}">${escapeHtml(documents[id].title)}</a>`,
  );
  return `<!doctype html>
<html lang="${language}" dir="${getLanguageDirection(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Carnation</title>
<link rel="icon" href="data:,">
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>Carnation</header>
<main>
<h1>${title}</h1>
<small>${escapeHtml(updatedLabel)} · ${revisionDate}</small>
${marked.parse(documents[documentId].body, { async: false })}
${renderOperator(operatorTitle, operator)}
</main>
<nav>${links.join('')}</nav>
</body>
</html>`;
}
