export { EditQueuedTaskScreen as default } from '@/features/tasks/screens/EditQueuedTaskScreen';
