import { NewBookingScreen } from '@/features/bookings/screens/NewBookingScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', NewBookingScreen);
