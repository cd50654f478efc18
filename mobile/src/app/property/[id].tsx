export { PropertyScreen as default } from '@/screens/property/PropertyScreen';
