export { JoinCodesScreen as default } from '@/modules/admin/screens/JoinCodesScreen';
