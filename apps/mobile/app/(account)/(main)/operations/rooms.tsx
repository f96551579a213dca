import { RoomsScreen } from '@/features/rooms/screens/RoomsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', RoomsScreen);
