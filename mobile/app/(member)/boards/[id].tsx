export { PostScreen as default } from '@/modules/boards/screens/PostScreen';
