import { PaymentDetailScreen } from '@/features/payments/screens/PaymentDetailScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', PaymentDetailScreen);
