export interface Emitter<TMessage> {
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: TMessage) => void): () => void;
  emitMessage(message: TMessage): void;
}

export function createEmitter<TMessage>(): Emitter<TMessage> {
  const handlers = new Set<(message: TMessage) => void>();
  return {
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitMessage: (message) => handlers.forEach((handler) => handler(message)),
  };
}
