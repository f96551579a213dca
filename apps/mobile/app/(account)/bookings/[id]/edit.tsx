import { EditBookingScreen } from '@/features/bookings/screens/EditBookingScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', EditBookingScreen);
