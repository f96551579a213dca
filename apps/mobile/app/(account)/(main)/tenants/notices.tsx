import { NoticesScreen } from '@/features/notices/screens/NoticesScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_notices', NoticesScreen);
