const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const MARKUP_PATTERN = /\{\{.*?\}\}|<\/?\w+\s*\/?>|\]\(.*?\)|\*\*|^(?:#+|-|\d+\.) /gm;
const COUNT_PLACEHOLDER_PATTERN = /^\{\{count\b/;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

/** Texts by dotted key. */
export type FlatTexts = Map<string, string>;

/** Flattens a tree of texts. A function is called with one placeholder per parameter. */
export function flattenTexts(node: unknown, path: string[] = []): FlatTexts {
  if (typeof node === 'function') {
    const placeholders = Array.from({ length: node.length }, (_, index) => `{{${index}}}`);
    return flattenTexts(node(...placeholders), path);
  }
  if (typeof node === 'string') {
    return new Map([[path.join('.'), node]]);
  }
  return new Map(
    Object.entries(node as object).flatMap(([name, child]) => [
      ...flattenTexts(child, [...path, name]),
    ]),
  );
}

export function stripPluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** Replaces each group of English plural forms with the categories of `pluralRules`. */
function expandPlurals(source: FlatTexts, pluralRules: Intl.PluralRules): FlatTexts {
  const { pluralCategories } = pluralRules.resolvedOptions();
  const expectedTexts: FlatTexts = new Map();
  for (const [key, text] of source) {
    if (key.endsWith('_other')) {
      for (const category of pluralCategories) {
        expectedTexts.set(`${stripPluralSuffix(key)}_${category}`, text);
      }
    }
  }
  return new Map([...expectedTexts, ...[...source].filter(([key]) => !key.endsWith('_one'))]);
}

/** A plural form that stands for a single count, such as the Arabic dual, may spell it out. */
function isCountOptional(key: string, pluralRules: Intl.PluralRules): boolean {
  const category = PLURAL_SUFFIX_PATTERN.exec(key)?.[1];
  return (
    category !== undefined &&
    SAMPLE_COUNTS.filter(count => pluralRules.select(count) === category).length === 1
  );
}

function extractMarkup(text: string, ignoresCount: boolean): string {
  return (text.match(MARKUP_PATTERN) ?? [])
    .filter(token => !ignoresCount || !COUNT_PLACEHOLDER_PATTERN.test(token))
    .sort()
    .join(' ');
}

/** Lists how `translation` differs from `source` in keys, placeholders, tags and Markdown. */
export function compareTexts(
  source: FlatTexts,
  translation: FlatTexts,
  language: string,
): string[] {
  const pluralRules = new Intl.PluralRules(language);
  const expectedTexts = expandPlurals(source, pluralRules);
  const differences = [...translation.keys()]
    .filter(key => !expectedTexts.has(key))
    .map(key => `extra key ${key}`);
  for (const [key, sourceText] of expectedTexts) {
    const text = translation.get(key);
    if (!text) {
      differences.push(`missing key ${key}: ${sourceText}`);
      continue;
    }
    const ignoresCount = isCountOptional(key, pluralRules);
    const expectedMarkup = extractMarkup(sourceText, ignoresCount);
    const markup = extractMarkup(text, ignoresCount);
    if (markup !== expectedMarkup) {
      differences.push(`markup of ${key} must be "${expectedMarkup}", received "${markup}"`);
    }
  }
  return differences;
}
