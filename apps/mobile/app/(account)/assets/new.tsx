import { NewAssetScreen } from '@/features/assets/screens/NewAssetScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', NewAssetScreen);
