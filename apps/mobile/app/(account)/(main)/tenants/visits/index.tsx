import { VisitsScreen } from '@/features/visits/screens/VisitsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_visits', VisitsScreen);
