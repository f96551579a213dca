import type { Topic } from '@roostdesk/contracts';

import type { Services } from '@/services/types';

import type { createFakeEvents } from './fakeEvents';

/** Sends the event that follows another user's write to `topic`. */
export function emitChange({ events }: Services, topic: Topic): void {
  const { emitMessage } = events as ReturnType<typeof createFakeEvents>;
  emitMessage({ changes: [{ topic, propertyId: null }] });
}
