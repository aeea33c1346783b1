export { BaseMapScreen as default } from '@/modules/admin/screens/BaseMapScreen';
