import { HousekeepingScreen } from '@/features/tasks/screens/TaskModuleScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_work', HousekeepingScreen);
