export { OfferingScreen as default } from '@/screens/lottery/OfferingScreen';
