export { SavedNewsScreen as default } from '@/screens/news/SavedNewsScreen';
