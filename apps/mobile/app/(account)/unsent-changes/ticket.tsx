export { EditQueuedTicketScreen as default } from '@/features/tickets/screens/EditQueuedTicketScreen';
