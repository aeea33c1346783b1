export { EditIncidentScreen as default } from '@/modules/incidents/screens/EditIncidentScreen';
