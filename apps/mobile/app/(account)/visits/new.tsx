import { NewVisitScreen } from '@/features/visits/screens/NewVisitScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_visits', NewVisitScreen);
