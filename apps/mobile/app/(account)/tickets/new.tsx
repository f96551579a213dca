import { NewTicketScreen } from '@/features/tickets/screens/NewTicketScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('do_own_work', NewTicketScreen);
