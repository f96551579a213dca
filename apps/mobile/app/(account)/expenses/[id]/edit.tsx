import { EditExpenseScreen } from '@/features/expenses/screens/EditExpenseScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', EditExpenseScreen);
