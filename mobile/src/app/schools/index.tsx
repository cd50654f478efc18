export { RankingsScreen as default } from '@/screens/schools/RankingsScreen';
