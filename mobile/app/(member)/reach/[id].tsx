export { ReachScreen as default } from '@/modules/warnings/screens/ReachScreen';
