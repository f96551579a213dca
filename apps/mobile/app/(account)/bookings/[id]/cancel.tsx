import { CancelBookingScreen } from '@/features/bookings/screens/CancelBookingScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', CancelBookingScreen);
