export { PublicAlertsScreen as default } from '@/modules/publicAlerts/screens/PublicAlertsScreen';
