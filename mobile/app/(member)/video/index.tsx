export { VideoWallScreen as default } from '@/modules/video/screens/VideoWallScreen';
