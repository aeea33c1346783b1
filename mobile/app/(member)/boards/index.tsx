export { BoardsScreen as default } from '@/modules/boards/screens/BoardsScreen';
