export { IncidentScreen as default } from '@/modules/incidents/screens/IncidentScreen';
