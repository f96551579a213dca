export function moveTestClock(timestamp: string): void {
  const offsetMs = Date.parse(timestamp) - new Date().getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

/** Sets the date for the tests of the calling file. Time still advances, and timers stay real. */
export function setTestClock(timestamp: string): void {
  beforeEach(() => moveTestClock(timestamp));
  afterEach(() => jest.mocked(Date.now).mockRestore());
}
