import { ServiceDeskScreen } from '@/features/tickets/screens/ServiceDeskScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_work', ServiceDeskScreen);
