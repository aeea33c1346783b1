export { AdminScreen as default } from '@/modules/admin/screens/AdminScreen';
