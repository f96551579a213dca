import { ImportScreen } from '@/features/imports/screens/ImportScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('import_tenants', ImportScreen);
