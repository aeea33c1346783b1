export { AuditScreen as default } from '@/modules/admin/screens/AuditScreen';
