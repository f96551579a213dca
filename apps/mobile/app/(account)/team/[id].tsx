import { MemberScreen } from '@/features/team/screens/MemberScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_team', MemberScreen);
