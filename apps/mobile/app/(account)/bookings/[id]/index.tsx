import { BookingDetailScreen } from '@/features/bookings/screens/BookingDetailScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', BookingDetailScreen);
