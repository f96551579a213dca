import { TicketDetailScreen } from '@/features/tickets/screens/TicketDetailScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('do_own_work', TicketDetailScreen);
