import { VisitDetailScreen } from '@/features/visits/screens/VisitDetailScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_visits', VisitDetailScreen);
