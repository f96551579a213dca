import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('view_reports', ReportsScreen);
