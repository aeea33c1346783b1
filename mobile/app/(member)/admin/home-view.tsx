export { HomeViewScreen as default } from '@/modules/admin/screens/HomeViewScreen';
