export const work = {
  room: 'Room',
  asset: 'Asset',
  assignTo: 'Assign to',
  assignedTo: 'Assigned to',
  unassigned: 'Unassigned',
  none: 'None',
  notLoaded: 'Not loaded',
  optionsLoadFailed: 'Could not load this list.',
};
