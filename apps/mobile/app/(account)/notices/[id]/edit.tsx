import { EditNoticeScreen } from '@/features/notices/screens/EditNoticeScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_notices', EditNoticeScreen);
