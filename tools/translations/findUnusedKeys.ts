import ts from 'typescript';
import { stripPluralSuffix } from './compareTexts';

const KEY_FRAGMENT_PATTERN = /^[\w.-]*$/;

/** Returns each string or template literal that could be a key, split at its substitutions. */
function collectLiterals(sourceText: string, fileName: string): string[][] {
  const literals: string[][] = [];
  function visitNode(node: ts.Node): void {
    if (ts.isStringLiteralLike(node)) {
      literals.push([node.text]);
    } else if (ts.isTemplateExpression(node)) {
      literals.push([node.head.text, ...node.templateSpans.map(span => span.literal.text)]);
    }
    ts.forEachChild(node, visitNode);
  }
  visitNode(ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest));
  return literals
    .filter(fragments => fragments.every(fragment => KEY_FRAGMENT_PATTERN.test(fragment)))
    .map(fragments => fragments.map(fragment => fragment.replaceAll('.', '\\.')));
}

/** A substitution matches one key segment, or a dotted string literal of the same file. */
function createKeyPattern(sourceText: string, fileName: string): RegExp {
  const literals = collectLiterals(sourceText, fileName);
  const dottedStrings = literals.filter(([text, ...rest]) => !rest.length && text?.includes('.'));
  const substitution = `(?:${['[\\w-]+', ...dottedStrings.flat()].join('|')})`;
  const prefixes = [...sourceText.matchAll(/keyPrefix: '([\w.]+)'/g)].map(
    match => `${match[1]}\\.`,
  );
  const keys = literals.map(fragments => fragments.join(substitution));
  return new RegExp(`^(?:${prefixes.join('|')})?(?:${keys.join('|')})$`);
}

/** Returns the `keys` that no literal in `sourceTexts` (by file name) can refer to. */
export function findUnusedKeys(keys: string[], sourceTexts: Record<string, string>): string[] {
  const patterns = Object.entries(sourceTexts).map(([fileName, sourceText]) =>
    createKeyPattern(sourceText, fileName),
  );
  return [...new Set(keys.map(stripPluralSuffix))].filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );
}
