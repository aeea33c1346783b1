export { MemberScreen as default } from '@/modules/admin/screens/MemberScreen';
