import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../../dev/testing/sessionServices';
import { createTraySynchronizer } from './traySynchronizer';

const SUPPRESSED_ID = 'suppressed';

function createPhone() {
  const storage = createMemoryStorage();
  const displayedIds = new Set<string>();
  const displayHistory = [];
  const tray = {
    listDisplayedIds: async () => [...displayedIds],
    cancel: async id => {
      displayedIds.delete(id);
    },
    async display({ target }) {
      displayedIds.add(target.id);
      displayHistory.push(target.id);
    },
  };
  const prepareNotification = async target =>
    target.id === SUPPRESSED_ID ? null : { target, title: '', body: null };
  const startApp = () => createTraySynchronizer({ tray, storage, prepareNotification });
  return { displayedIds, displayHistory, startApp };
}

const createMessage = ids => ({ notifications: ids.map(id => ({ id })) });
const messagesArbitrary = fc.array(fc.shuffledSubarray(['a', 'b', 'c', 'd', SUPPRESSED_ID]));

test('displays each notification exactly once, despite concurrent messages and restarts', () =>
  fc.assert(
    fc.asyncProperty(fc.array(messagesArbitrary), async appRuns => {
      const { displayHistory, startApp } = createPhone();
      for (const messages of appRuns) {
        await Promise.all(messages.map(createMessage).map(startApp()));
      }
      const expectedIds = [...new Set(appRuns.flat(2))].filter(id => id !== SUPPRESSED_ID);
      expect(displayHistory.sort()).toEqual(expectedIds.sort());
    }),
  ));

test('an empty message clears the tray, also while earlier messages are being applied', () =>
  fc.assert(
    fc.asyncProperty(messagesArbitrary, async messages => {
      const { displayedIds, startApp } = createPhone();
      await Promise.all([...messages, []].map(createMessage).map(startApp()));
      expect(displayedIds.size).toBe(0);
    }),
  ));
