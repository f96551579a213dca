import { AssetsScreen } from '@/features/assets/screens/AssetsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', AssetsScreen);
