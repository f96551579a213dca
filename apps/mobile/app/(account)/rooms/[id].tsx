import { RoomDetailScreen } from '@/features/rooms/screens/RoomDetailScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', RoomDetailScreen);
