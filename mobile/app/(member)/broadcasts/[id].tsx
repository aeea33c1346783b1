export { WatchScreen as default } from '@/modules/broadcast/screens/WatchScreen';
