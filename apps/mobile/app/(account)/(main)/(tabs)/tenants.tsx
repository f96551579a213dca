import { TenantsScreen } from '@/features/bookings/screens/TenantsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', TenantsScreen);
