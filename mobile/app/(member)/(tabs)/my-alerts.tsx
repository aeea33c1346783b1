export { AlertsTab as default } from '@/modules/alerts/screens/AlertsScreen';
