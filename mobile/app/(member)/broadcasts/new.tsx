export { HostScreen as default } from '@/modules/broadcast/screens/HostScreen';
