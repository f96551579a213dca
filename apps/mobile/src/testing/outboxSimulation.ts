/** The real outbox, on a simulated disk, network and idempotent server. It needs fake timers. */
import { onlineManager } from '@tanstack/react-query';

import { startOutboxSender } from '@/offline/outboxSender';
import { createOutboxStorage } from '@/offline/outboxStorage';
import { createOutboxStore, type OutboxStore } from '@/offline/outboxStore';
import type { OutboxEntity, OutboxItem } from '@/offline/outboxTypes';

import { createMemoryStorage } from './fakeServices';

export const LATENCY_MS = 100;

export interface Write {
  sequenceNumber: number;
  recordIds: string[];
  hasPhoto: boolean;
  /** The server answers an invalid write with 422. */
  isValid: boolean;
}

/** What happens to one request. Without `status`, a failed request gets no response. */
export interface Outcome {
  reachesServer: boolean;
  failure?: { status?: number; isFromProxy?: boolean };
}

const entity = {
  name: 'simulated',
  getRecordIds: ({ recordIds }) => recordIds,
  getPhoto: ({ hasPhoto, sequenceNumber }) =>
    hasPhoto ? { id: String(sequenceNumber), propertyId: 'property-1' } : undefined,
} as OutboxEntity<Write>;

function createHttpError({ status, isFromProxy }: NonNullable<Outcome['failure']>) {
  const data = isFromProxy ? '<html></html>' : { code: 'simulated' };
  return { isAxiosError: true, response: status && { status, data } };
}

function waitForLatency(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, LATENCY_MS));
}

export class OutboxSimulation {
  /** The writes that the outbox confirmed to the user. */
  readonly confirmedWrites: Write[] = [];
  readonly appliedWrites: Write[] = [];
  private readonly storage = createOutboxStorage(createMemoryStorage(), 'user-1');
  private readonly appliedKeys = new Set<string>();
  private readonly uploadedPhotoIds = new Set<string>();
  private isDiskFull = false;
  private app = this.startApp();

  /** Requests succeed once `outcomes` is used up. */
  constructor(private readonly outcomes: Outcome[]) {}

  getStoredItems(): OutboxItem<Write>[] {
    return this.storage.readItems() as OutboxItem<Write>[];
  }

  enqueueWrite(fields: Omit<Write, 'sequenceNumber'>): void {
    const write = { ...fields, sequenceNumber: this.confirmedWrites.length };
    if (!this.isDiskFull) {
      this.app.store.getState().enqueueItem(entity, write);
      this.confirmedWrites.push(write);
    }
  }

  /** Does what a user can in Unsent changes: Retry, or Edit and resend with valid input. */
  resendSuspendedItems(): void {
    const { retryItem, replaceItem } = this.app.store.getState();
    for (const { id, status, payload } of this.isDiskFull ? [] : this.getStoredItems()) {
      if (status === 'failed') {
        retryItem(id);
      } else if (status === 'rejected') {
        replaceItem(id, entity, { ...payload, isValid: true });
      }
    }
  }

  setDiskFull(isDiskFull: boolean): void {
    this.isDiskFull = isDiskFull;
  }

  /** A request in flight still reaches the server. */
  restartApp(): void {
    this.stopApp();
    this.app = this.startApp();
  }

  stopApp(): void {
    this.app.stopSender();
  }

  async runUntilIdle(): Promise<void> {
    this.isDiskFull = false;
    onlineManager.setOnline(true);
    await jest.runAllTimersAsync();
  }

  private startApp(): { store: OutboxStore; stopSender(): void } {
    const store = createOutboxStore({
      readItems: this.storage.readItems,
      writeItems: (items) => {
        if (this.isDiskFull) {
          throw new Error('Simulated storage failure');
        }
        this.storage.writeItems(items);
      },
    });
    const stopSender = startOutboxSender({
      store,
      crashReports: { reportError: () => undefined, reportSyncFailure: () => undefined },
      uploadPhoto: ({ id }) => this.sendRequest(() => this.uploadedPhotoIds.add(id)),
      sendItem: (item) => this.sendRequest(() => this.applyItem(item as OutboxItem<Write>)),
      refreshData: waitForLatency,
    });
    return { store, stopSender };
  }

  private async sendRequest(handleRequest: () => void): Promise<void> {
    const { reachesServer, failure } = this.outcomes.shift() ?? { reachesServer: true };
    await waitForLatency();
    if (reachesServer) {
      handleRequest();
    }
    await waitForLatency();
    if (failure?.status === 401) {
      // The app stops the sender, and starts another after the next sign-in.
      this.restartApp();
    }
    if (failure) {
      throw createHttpError(failure);
    }
  }

  private applyItem({ idempotencyKey, payload, photo }: OutboxItem<Write>): void {
    if (this.appliedKeys.has(idempotencyKey)) {
      return;
    }
    if (!payload.isValid || (photo && !this.uploadedPhotoIds.has(photo.id))) {
      throw createHttpError({ status: 422 });
    }
    this.appliedKeys.add(idempotencyKey);
    this.appliedWrites.push(payload);
  }
}
