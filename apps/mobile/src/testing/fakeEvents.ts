import type { EventMessage } from '@roostdesk/contracts';

import { createEmitter } from '@/utils/createEmitter';

export function createFakeEvents() {
  const { onMessage, emitMessage } = createEmitter<EventMessage>();
  let isConnected = false;

  return {
    onMessage,
    openConnection() {
      isConnected = true;
      return () => void (isConnected = false);
    },
    isConnected: () => isConnected,
    emitMessage: (message: Partial<EventMessage>) =>
      emitMessage({ type: 'update', changes: [], notifications: [], ...message }),
  };
}
