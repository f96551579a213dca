import { EditPropertyScreen } from '@/features/properties/screens/EditPropertyScreen';
import { withPermission } from '@/root/withPermission';

export default withPermission('edit_property', EditPropertyScreen);
