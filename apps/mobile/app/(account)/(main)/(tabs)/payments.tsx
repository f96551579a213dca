import { PaymentsScreen } from '@/features/payments/screens/PaymentsScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', PaymentsScreen);
