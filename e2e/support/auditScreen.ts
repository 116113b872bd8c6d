import type { Page } from '@playwright/test';
import type axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'button, input, textarea, select, a[href]',
  ...['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider', 'menuitem'].map(
    role => `[role=${role}]`,
  ),
].join();

declare global {
  interface Window {
    axe: typeof axe;
  }
}

export async function injectAxe(page: Page) {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
}

/** Returns the serious and critical violations of `ruleIds`, by default of all rules. */
export function findAxeViolations(page: Page, ruleIds?: string[]) {
  return page.evaluate(async runOnly => {
    const { violations } = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
      selectors: false,
      preload: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
  }, ruleIds);
}

/** Links inside a sentence are exempt, as in WCAG 2.5.5. */
export function findSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap(control => {
        const { width, height } = control.getBoundingClientRect();
        const isExempt =
          !control.checkVisibility() ||
          control.closest('[aria-hidden=true]') ||
          getComputedStyle(control).display === 'inline';
        return isExempt || Math.round(Math.min(width, height)) >= minSize
          ? []
          : `control "${control.ariaLabel ?? control.textContent}" measures ${width} × ${height}`;
      }),
    MIN_TARGET_SIZE,
  );
}

/** Returns the texts and controls that cross a side of the window, outside maps and carousels. */
export function findHorizontalOverflows(page: Page) {
  return page.locator(`${CONTROL_SELECTOR}, [dir]`).evaluateAll(elements => {
    const isInScroller = ({ parentElement: parent }: Element): boolean =>
      parent !== null && (getComputedStyle(parent).overflowX === 'auto' || isInScroller(parent));
    return elements.flatMap(element => {
      const { left, right } = element.getBoundingClientRect();
      const isOverflowing =
        (Math.round(left) < 0 || Math.round(right) > innerWidth) &&
        !element.closest('[aria-hidden=true], .maplibregl-map') &&
        !isInScroller(element);
      return isOverflowing
        ? `"${element.ariaLabel ?? element.textContent}" spans x = ${left} to ${right}`
        : [];
    });
  });
}

/** Returns the words that are wider than their container, and so continue on a second line. */
export function findBrokenWords(page: Page) {
  return page.evaluate(() => {
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of (node as Text).data.matchAll(/\p{L}+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          problems.push(`word "${word}" is broken across lines`);
        }
      }
    }
    return problems;
  });
}
