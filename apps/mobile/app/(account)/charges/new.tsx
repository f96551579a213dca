import { NewChargeScreen } from '@/features/payments/screens/NewChargeScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', NewChargeScreen);
