export { AdminLayout as default } from '@/modules/admin/screens/AdminLayout';

// A link opened from a cold start has the Admin home behind it.
export const unstable_settings = { anchor: 'index' };
