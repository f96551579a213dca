export const sync = {
  failedCount_one: '{{count}} bed did not reach the marketplace',
  failedCount_other: '{{count}} beds did not reach the marketplace',
  retrying: 'Sending to the marketplace again',
  marketplace: 'Marketplace',
  states: { pending: 'Pending', synced: 'Synced', failed: 'Failed, will retry' },
};
