import { NewMeterReadingScreen } from '@/features/electricity/screens/NewMeterReadingScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('manage_payments', NewMeterReadingScreen);
