export { VideoScreen as default } from '@/modules/video/screens/VideoScreen';
