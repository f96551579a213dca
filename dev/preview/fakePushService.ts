import type { PushMessage } from '@roostdesk/contracts';

import type { PushService } from '@/services/types';
import { createEmitter } from '@/utils/createEmitter';

/** Emits the messages of `script` once, when the app registers. */
export function createFakePushService(script: PushMessage[]): PushService {
  const { onMessage, emitMessage } = createEmitter<PushMessage>();
  const remainingMessages = [...script];
  return { register: async () => remainingMessages.splice(0).forEach(emitMessage), onMessage };
}
