import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as TaskManager from 'expo-task-manager';
import { createSocketPushService, type PushDependencies } from '../notifications/socketPushService';
import type { PushService } from '../push';

const TASK_NAME = 'fetch-notifications';
/** The shortest interval that expo-background-task supports. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at the module scope of the entry point: a background launch mounts no component. */
export function createPushService(dependencies: PushDependencies): PushService {
  const service = createSocketPushService(dependencies, randomUUID);
  TaskManager.defineTask(TASK_NAME, async () => {
    await service.refresh();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  return {
    onMessage: service.onMessage,
    async register() {
      const token = await service.register();
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: MINIMUM_INTERVAL_MINUTES,
      });
      return token;
    },
    async unregister() {
      await service.unregister();
      await BackgroundTask.unregisterTaskAsync(TASK_NAME);
    },
  };
}
