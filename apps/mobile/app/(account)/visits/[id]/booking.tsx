import { VisitBookingScreen } from '@/features/visits/screens/VisitBookingScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', VisitBookingScreen);
