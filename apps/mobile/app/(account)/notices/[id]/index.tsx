import { NoticeDetailScreen } from '@/features/notices/screens/NoticeDetailScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_notices', NoticeDetailScreen);
