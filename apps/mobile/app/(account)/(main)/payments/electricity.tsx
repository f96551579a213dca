import { MetersScreen } from '@/features/electricity/screens/MetersScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', MetersScreen);
