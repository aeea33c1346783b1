export { IncidentsScreen as default } from '@/modules/incidents/screens/IncidentsScreen';
