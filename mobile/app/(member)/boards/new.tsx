export { NewPostScreen as default } from '@/modules/boards/screens/NewPostScreen';
