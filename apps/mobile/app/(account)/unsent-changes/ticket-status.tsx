export { EditQueuedStatusScreen as default } from '@/features/tickets/screens/EditQueuedStatusScreen';
