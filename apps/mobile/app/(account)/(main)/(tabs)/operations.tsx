import { OperationsScreen } from '@/features/operations/screens/OperationsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_inventory', OperationsScreen);
