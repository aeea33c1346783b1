export { OrganizationScreen as default } from '@/modules/admin/screens/OrganizationScreen';
