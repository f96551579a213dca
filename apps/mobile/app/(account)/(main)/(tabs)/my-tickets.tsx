import { MyTicketsScreen } from '@/features/tickets/screens/MyTicketsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('do_own_work', MyTicketsScreen);
