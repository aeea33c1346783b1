export { ClosedIncidentsScreen as default } from '@/modules/incidents/screens/ClosedIncidentsScreen';
