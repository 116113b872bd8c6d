import { endpoints } from '@carnation/contract';
import { expect, onTestFinished } from 'vitest';
import { startChatDevice } from '../../dev/chat/chatDevice';
import type { ChatDevice } from '../../dev/chat/chatDevice';
import type { Instance } from '../../dev/production/installation';
import { waitUntil } from '../../dev/server/waitUntil';
import type { TestMember } from '../../dev/testing/memberFactory';
import type { Cluster } from './cluster';

const CONVERSATION_COUNT = 4;
const SEND_INTERVAL_MS = 25;
const MAX_OUTBOX_LENGTH = 3;
const PROGRESS_TIMEOUT_MS = 90_000;

interface Sender {
  member: TestMember;
  device: ChatDevice;
  conversationId: string;
  sentTexts: string[];
  acknowledgedIds: Set<string>;
}

export interface ChatLoad {
  /** Resolves once each device has received a further acknowledgement. */
  waitForProgress(): Promise<void>;
  /** Stops sending, and resolves once every outbox is empty. */
  drainOutboxes(): Promise<void>;
  /** Asserts that the server and both devices hold each message once, in the order of sending. */
  verifyDelivery(): Promise<void>;
}

const getOutboxLength = ({ device }: Sender): number =>
  device.client.store.getState().outbox.length;

function getThreadIds({ device, conversationId }: Sender): string[] | undefined {
  return device.client.store.getState().threads[conversationId]?.messages.map(({ id }) => id);
}

async function startSender(
  instance: Instance,
  member: TestMember,
  partner: TestMember,
): Promise<Sender> {
  const { id } = await member.api.call(endpoints.openConversation, { memberId: partner.id });
  const device = await startChatDevice(instance.url, member);
  onTestFinished(device.stop);
  device.socket.io.reconnectionDelayMax(200);
  device.client.openThread(id);
  const sender: Sender = {
    member,
    device,
    conversationId: id,
    sentTexts: [],
    acknowledgedIds: new Set(),
  };
  device.socket.on('message.ack', ack => sender.acknowledgedIds.add(ack.id));
  await waitUntil('the thread to load', () => getThreadIds(sender));
  return sender;
}

function sendNextMessage(sender: Sender): void {
  if (getOutboxLength(sender) < MAX_OUTBOX_LENGTH) {
    const text = `Message ${sender.sentTexts.length}`;
    sender.sentTexts.push(text);
    void sender.device.client.sendMessage({ conversationId: sender.conversationId, text });
  }
}

async function verifySender(sender: Sender): Promise<void> {
  const { member, conversationId: id, sentTexts, acknowledgedIds } = sender;
  const messages = (await member.api.listAll(endpoints.listMessages, { id, limit: 100 })).reverse();
  const ownMessages = messages.filter(({ senderId }) => senderId === member.id);
  expect(ownMessages.map(({ text }) => text)).toEqual(sentTexts);
  expect(ownMessages.map(message => message.id)).toEqual([...acknowledgedIds]);
  await expect.poll(() => getThreadIds(sender)).toEqual(messages.map(message => message.id));
}

/** Runs the app's chat client on both sides of conversations between `first` and `second`. */
export async function startChatLoad(
  cluster: Cluster,
  first: Instance,
  second = first,
): Promise<ChatLoad> {
  const senders: Sender[] = [];
  for (let index = 0; index < CONVERSATION_COUNT; index += 1) {
    const member = await cluster.createMember(first);
    const partner = await cluster.createMember(second);
    senders.push(
      await startSender(first, member, partner),
      await startSender(second, partner, member),
    );
  }
  const timer = setInterval(() => senders.forEach(sendNextMessage), SEND_INTERVAL_MS);
  onTestFinished(() => clearInterval(timer));

  const load: ChatLoad = {
    async waitForProgress() {
      await Promise.all(
        senders.map(({ acknowledgedIds }) => {
          const startCount = acknowledgedIds.size;
          return waitUntil(
            'an acknowledgement',
            () => acknowledgedIds.size > startCount,
            PROGRESS_TIMEOUT_MS,
          );
        }),
      );
    },
    async drainOutboxes() {
      clearInterval(timer);
      await waitUntil('empty outboxes', () => !senders.some(getOutboxLength), PROGRESS_TIMEOUT_MS);
    },
    async verifyDelivery() {
      await load.drainOutboxes();
      await Promise.all(senders.map(verifySender));
    },
  };
  await load.waitForProgress();
  return load;
}
