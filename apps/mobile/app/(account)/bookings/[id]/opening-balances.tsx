import { OpeningBalancesScreen } from '@/features/existingTenants/screens/OpeningBalancesScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('correct_ledger', OpeningBalancesScreen);
