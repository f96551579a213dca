import type { PushMessage } from '@roostdesk/contracts';

import { createEmitter } from '@/utils/createEmitter';

import type { EventService, PushService } from './types';

/** Delivers notifications while `events` is connected. The inbox keeps the ones that it misses. */
export function createSocketPushService(events: EventService): PushService {
  const { onMessage, emitMessage } = createEmitter<PushMessage>();
  let isRegistered = false;

  return {
    async register() {
      if (!isRegistered) {
        isRegistered = true;
        events.onMessage(({ notifications }) => notifications.forEach(emitMessage));
      }
    },
    onMessage,
  };
}
