export { NewIncidentScreen as default } from '@/modules/incidents/screens/NewIncidentScreen';
