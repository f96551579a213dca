export { EditQueuedPaymentScreen as default } from '@/features/payments/screens/EditQueuedPaymentScreen';
