export { AuctionsScreen as default } from '@/screens/auctions/AuctionsScreen';
