import { createOwnerWithProperty, pressButton } from '../support';
import { defineScenes } from './support/scenes';

const path = '/operations/rooms';

defineScenes([
  { name: 'rooms', role: 'owner', path },
  { name: 'rooms-empty', arrange: createOwnerWithProperty, path },
  { name: 'rooms-loading', role: 'owner', path, loading: '/rooms' },
  { name: 'rooms-new', role: 'owner', path: '/rooms/new' },
  {
    name: 'rooms-bed-sheet',
    role: 'owner',
    path,
    steps: ({ page, t }) => pressButton(page, new RegExp(`, ${t('rooms.statuses.vacant')}$`)),
  },
  {
    name: 'rooms-room-sheet',
    role: 'owner',
    path,
    steps: ({ page, t }) => pressButton(page, t('rooms.roomActions', { number: '101' })),
  },
]);
