import { EditTaskScreen } from '@/features/tasks/screens/EditTaskScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_work', EditTaskScreen);
