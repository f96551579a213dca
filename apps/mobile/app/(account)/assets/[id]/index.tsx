import { AssetDetailScreen } from '@/features/assets/screens/AssetDetailScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', AssetDetailScreen);
