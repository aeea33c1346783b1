export { AppletsScreen as default } from '@/modules/applets/screens/AppletsScreen';
