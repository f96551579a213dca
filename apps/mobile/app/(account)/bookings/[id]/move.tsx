import { TransferBedScreen } from '@/features/bookings/screens/TransferBedScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', TransferBedScreen);
