import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { LATENCY_MS, OutboxSimulation, type Outcome, type Write } from '@/testing/outboxSimulation';

import { listSendableItems } from './outboxPolicy';

const PARAMETERS = { seed: 20270109, numRuns: 300 };

type Step =
  | { type: 'enqueue'; write: Omit<Write, 'sequenceNumber'> }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'setOnline' | 'setDiskFull'; value: boolean }
  | { type: 'restart' | 'resend' };

const SUCCESS: Outcome = { reachesServer: true };
const TRANSIENT_FAILURES: Outcome[] = [
  { reachesServer: false, failure: {} },
  { reachesServer: true, failure: {} },
  { reachesServer: false, failure: { status: 401 } },
  { reachesServer: false, failure: { status: 429 } },
  { reachesServer: false, failure: { status: 503 } },
  { reachesServer: true, failure: { status: 504, isFromProxy: true } },
];
const COUNTED_FAILURES: Outcome[] = [
  { reachesServer: false, failure: { status: 500 } },
  { reachesServer: true, failure: { status: 500 } },
  { reachesServer: false, failure: { status: 404, isFromProxy: true } },
];

/** With `setsItemsAside`, a scenario also has invalid writes and failures that exhaust retries. */
function generateScenario({ setsItemsAside }: { setsItemsAside: boolean }) {
  const write = fc.record({
    recordIds: fc.subarray(['a', 'b', 'c', 'd'], { minLength: 1, maxLength: 2 }),
    hasPhoto: fc.boolean(),
    isValid: fc.constantFrom(true, true, true, !setsItemsAside),
  });
  const durationMs = fc.constantFrom(LATENCY_MS / 2, LATENCY_MS, 2 * LATENCY_MS, 1000, 60_000);
  const step: fc.Arbitrary<Step> = fc.oneof(
    { weight: 3, arbitrary: fc.record({ type: fc.constant('enqueue'), write }) },
    { weight: 4, arbitrary: fc.record({ type: fc.constant('advanceTime'), durationMs }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('restart', 'resend') }) },
    fc.record({ type: fc.constantFrom('setOnline', 'setDiskFull'), value: fc.boolean() }),
  );
  const failures = [...TRANSIENT_FAILURES, ...(setsItemsAside ? COUNTED_FAILURES : [])];
  const repeatedOutcome = fc
    .tuple(fc.oneof(fc.constant(SUCCESS), fc.constantFrom(...failures)), fc.constantFrom(1, 1, 6))
    .map(([outcome, count]) => Array<Outcome>(count).fill(outcome));
  return fc.record({
    steps: fc.array(step, { maxLength: 40, size: 'max' }),
    outcomes: fc.array(repeatedOutcome, { maxLength: 15, size: 'max' }),
  });
}

async function runStep(simulation: OutboxSimulation, step: Step): Promise<void> {
  switch (step.type) {
    case 'enqueue':
      return simulation.enqueueWrite(step.write);
    case 'advanceTime':
      return jest.advanceTimersByTimeAsync(step.durationMs);
    case 'setOnline':
      return onlineManager.setOnline(step.value);
    case 'setDiskFull':
      return simulation.setDiskFull(step.value);
    case 'restart':
      return simulation.restartApp();
    case 'resend':
      return simulation.resendSuspendedItems();
  }
}

function assertForAllScenarios(
  options: { setsItemsAside: boolean },
  assertProperty: (simulation: OutboxSimulation) => void | Promise<void>,
) {
  const property = fc.asyncProperty(generateScenario(options), async ({ steps, outcomes }) => {
    const simulation = new OutboxSimulation(outcomes.flat());
    try {
      for (const step of steps) {
        await runStep(simulation, step);
      }
      await simulation.runUntilIdle();
      await assertProperty(simulation);
    } finally {
      simulation.stopApp();
    }
  });
  return fc.assert(property, PARAMETERS);
}

function getSequenceNumbers(writes: Write[], recordId?: string): number[] {
  return writes
    .filter(({ recordIds }) => !recordId || recordIds.includes(recordId))
    .map(({ sequenceNumber }) => sequenceNumber);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies every write exactly once and in order under transient failures', () =>
  assertForAllScenarios({ setsItemsAside: false }, (simulation) => {
    expect(simulation.appliedWrites).toEqual(simulation.confirmedWrites);
    expect(simulation.getStoredItems()).toEqual([]);
  }));

it('keeps each unapplied write as a set-aside draft or behind one', () =>
  assertForAllScenarios({ setsItemsAside: true }, (simulation) => {
    const items = simulation.getStoredItems();
    const writes = [...simulation.appliedWrites, ...items.map(({ payload }) => payload)];

    expect(new Set(getSequenceNumbers(writes)).size).toBe(simulation.confirmedWrites.length);
    expect(listSendableItems(items)).toEqual([]);
  }));

it('marks only an invalid write as rejected', () =>
  assertForAllScenarios({ setsItemsAside: true }, (simulation) => {
    const rejectedItems = simulation.getStoredItems().filter(({ status }) => status === 'rejected');

    expect(rejectedItems.filter(({ payload }) => payload.isValid)).toEqual([]);
  }));

it("applies each record's writes exactly once and in order after the drafts are resent", () =>
  assertForAllScenarios({ setsItemsAside: true }, async (simulation) => {
    while (simulation.getStoredItems().some(({ status }) => status !== 'pending')) {
      simulation.resendSuspendedItems();
      await simulation.runUntilIdle();
    }

    for (const recordId of ['a', 'b', 'c', 'd']) {
      expect(getSequenceNumbers(simulation.appliedWrites, recordId)).toEqual(
        getSequenceNumbers(simulation.confirmedWrites, recordId),
      );
    }
  }));
