export { PropertyPickerScreen as default } from '@/features/properties/screens/PropertyPickerScreen';
