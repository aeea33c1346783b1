export { MembersScreen as default } from '@/modules/admin/screens/MembersScreen';
