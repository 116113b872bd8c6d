import { endpoints } from '@carnation/contract';
import type { Locator } from '@playwright/test';
import { openDrawerEntry, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

/**
 * Records the kinds of animation that run on the elements around `row`. It reads them after each
 * style change, because a busy machine can skip every frame of a short animation.
 */
function recordAnimations(row: Locator) {
  return row.evaluateHandle(element => {
    const kinds: Record<string, boolean> = {};
    new MutationObserver(records => {
      for (const { target } of records.filter(record => record.target.contains(element))) {
        for (const animation of (target as Element).getAnimations()) {
          kinds[animation.constructor.name] = true;
        }
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return kinds;
  });
}

for (const reducedMotion of [undefined, 'reduce'] as const) {
  const title = reducedMotion
    ? 'a row leaves a list without animation when motion is reduced'
    : 'a removed row fades out, and the next one slides to its position';

  test(title, async ({ openApp, server }) => {
    const member = await server.createMember();
    for (const displayName of ['Rex', 'Kit']) {
      const { id } = await server.createMember({ displayName });
      await member.api.call(endpoints.blockMember, { memberId: id });
    }
    const page = await openApp(member, { reducedMotion });
    await openDrawerEntry(page, 'Settings');
    await tapButton(page, /^Blocked members/);
    const rows = page.getByRole('button', { name: /^Unblock / });
    await expect(rows).toHaveCount(2);
    const expectedBox = await rows.first().boundingBox();
    const removedRowAnimations = await recordAnimations(rows.first());
    const nextRowAnimations = await recordAnimations(rows.last());

    await rows.first().click();
    await tapButton(page, 'Unblock');

    await expect(rows).toHaveCount(1);
    await expect.poll(() => rows.boundingBox()).toEqual(expectedBox);
    expect(await removedRowAnimations.jsonValue()).toEqual(
      reducedMotion ? {} : { CSSAnimation: true },
    );
    expect(await nextRowAnimations.jsonValue()).toEqual(
      reducedMotion ? {} : { CSSTransition: true },
    );
  });
}
