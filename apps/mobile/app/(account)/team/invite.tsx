import { InviteScreen } from '@/features/team/screens/InviteScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_team', InviteScreen);
