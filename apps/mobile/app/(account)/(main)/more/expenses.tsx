import { ExpensesScreen } from '@/features/expenses/screens/ExpensesScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', ExpensesScreen);
