export { MyReportsScreen as default } from '@/screens/reports/MyReportsScreen';
