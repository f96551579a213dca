import { NewNoticeScreen } from '@/features/notices/screens/NewNoticeScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_notices', NewNoticeScreen);
