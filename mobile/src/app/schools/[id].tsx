export { DistrictScreen as default } from '@/screens/schools/DistrictScreen';
