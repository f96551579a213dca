export { EditQueuedCommentScreen as default } from '@/features/tickets/screens/EditQueuedCommentScreen';
