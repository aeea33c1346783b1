export { NewPublicAlertScreen as default } from '@/modules/publicAlerts/screens/NewPublicAlertScreen';
