export { NewPropertyScreen as default } from '@/features/properties/screens/NewPropertyScreen';
