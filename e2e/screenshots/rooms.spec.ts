import { createOwnerWithProperty, pressButton } from '../support';
import { defineScenes, type Scene } from './support/scenes';

const path = '/operations/rooms';

const openBedSheet: NonNullable<Scene['steps']> = ({ page, t }) =>
  pressButton(page, new RegExp(`, ${t('rooms.statuses.vacant')}$`));

const openRoomSheet: NonNullable<Scene['steps']> = ({ page, t }) =>
  pressButton(page, t('rooms.roomActions', { number: '101' }));

defineScenes([
  { name: 'rooms', role: 'owner', path },
  { name: 'rooms-empty', arrange: createOwnerWithProperty, path },
  { name: 'rooms-loading', role: 'owner', path, loading: '/rooms' },
  { name: 'rooms-failed', role: 'owner', path, failing: '/rooms' },
  { name: 'rooms-offline', role: 'owner', property: 'all', path, offline: true },
  { name: 'rooms-new', role: 'owner', path: '/rooms/new' },
  {
    name: 'rooms-bed-sheet',
    role: 'owner',
    path,
    steps: openBedSheet,
  },
  {
    name: 'rooms-room-sheet',
    role: 'owner',
    path,
    steps: openRoomSheet,
  },
  {
    name: 'rooms-edit-bed',
    role: 'owner',
    path,
    steps: async ({ page, t }) => {
      await openBedSheet({ page, t });
      await pressButton(page, t('rooms.editBed'));
    },
  },
  {
    name: 'rooms-block-bed',
    role: 'owner',
    path,
    steps: async ({ page, t }) => {
      await openBedSheet({ page, t });
      await pressButton(page, t('rooms.blockBed'));
    },
  },
  {
    name: 'rooms-edit-room',
    role: 'owner',
    path,
    steps: async ({ page, t }) => {
      await openRoomSheet({ page, t });
      await pressButton(page, t('rooms.editRoom'));
    },
  },
]);
