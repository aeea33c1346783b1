export { MoreScreen as default } from '@/modules/more/screens/MoreScreen';
