export { UnsentChangesScreen as default } from '@/features/outbox/screens/UnsentChangesScreen';
