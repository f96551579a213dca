import { ScheduleTaskScreen } from '@/features/tasks/screens/ScheduleTaskScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_work', ScheduleTaskScreen);
