import { TeamScreen } from '@/features/team/screens/TeamScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_team', TeamScreen);
