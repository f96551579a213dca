import { registerRootComponent } from 'expo';

import { AppRoot } from '@/root/AppRoot';
import { createNativeServices } from '@/services/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <AppRoot services={services} />);
