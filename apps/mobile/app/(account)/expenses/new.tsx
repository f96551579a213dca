import { NewExpenseScreen } from '@/features/expenses/screens/NewExpenseScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', NewExpenseScreen);
