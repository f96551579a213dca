import { TodayVisitsScreen } from '@/features/visits/screens/TodayVisitsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_visits', TodayVisitsScreen);
