import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/root/AppRoot';

import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();

registerRootComponent(() => <AppRoot services={services} />);
