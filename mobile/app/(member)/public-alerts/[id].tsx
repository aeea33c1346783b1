export { PublicAlertScreen as default } from '@/modules/publicAlerts/screens/PublicAlertScreen';
