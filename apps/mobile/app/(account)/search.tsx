import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_bookings', SearchScreen);
