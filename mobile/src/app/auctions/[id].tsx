export { CaseScreen as default } from '@/screens/auctions/CaseScreen';
