import { NewRoomScreen } from '@/features/rooms/screens/NewRoomScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', NewRoomScreen);
