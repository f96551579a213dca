import { CompleteExitScreen } from '@/features/notices/screens/CompleteExitScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('complete_exit', CompleteExitScreen);
