export { PublicBoardScreen as default } from '@/modules/boards/screens/PublicBoardScreen';
