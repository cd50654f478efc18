export { NotFoundScreen as default } from '@/screens/lost/NotFoundScreen';
