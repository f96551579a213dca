import { EditAssetScreen } from '@/features/assets/screens/EditAssetScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', EditAssetScreen);
