import type { ErrorCode } from '@roostdesk/contracts';
import type { Href } from 'expo-router';

import type { ApiFailure } from '@/api/errors';
import type { IdempotentRequestOptions } from '@/api/httpClient';
import type { Topic } from '@/api/topics';
import type { IconName } from '@/components/display/Icon';
import type { Services } from '@/services/types';

/** A photo file on the phone, and the property that it uploads to. */
export interface LocalPhoto {
  id: string;
  propertyId: string;
}

export interface OutboxItem<TPayload = unknown> {
  id: string;
  /** The `name` of the item's `OutboxEntity`. */
  entity: string;
  payload: TPayload;
  recordIds: string[];
  photo?: LocalPhoto;
  idempotencyKey: string;
  /** `rejected`: the server refused it. `failed`: it kept causing internal errors. */
  status: 'pending' | 'rejected' | 'failed';
  attempts: number;
  internalErrorCount: number;
  lastError: ApiFailure | null;
  createdAt: string;
}

/** One kind of queued write. Features define these, and `outboxEntities.ts` lists them. */
export interface OutboxEntity<TPayload = unknown> {
  /** Stored on disk with `TPayload`. Changing either needs a migration in `outboxStorage.ts`. */
  name: string;
  changedTopics: Topic[];
  /** Rejections that no retry or edit can overcome, because the record is finished or deleted. */
  permanentErrorCodes?: ErrorCode[];
  /** An item waits while an earlier item that shares one of these ids is suspended. */
  getRecordIds(payload: TPayload): string[];
  /** The photo that `payload` names. It uploads first, and its file lasts as long as the item. */
  getPhoto?(payload: TPayload): LocalPhoto | undefined;
  sendPayload(
    payload: TPayload,
    options: IdempotentRequestOptions,
    services: Services,
  ): Promise<unknown>;
  describePayload(payload: TPayload): {
    icon: IconName;
    title: string;
    subtitle: string;
    /** Typed text that `title` and `subtitle` omit. */
    note?: string | null;
  };
  /** The route that reopens a rejected item's draft. Undefined if it has no input to edit. */
  getEditHref(item: OutboxItem<TPayload>): Href | undefined;
}
