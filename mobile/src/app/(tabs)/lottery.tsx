export { LotteryScreen as default } from '@/screens/lottery/LotteryScreen';
