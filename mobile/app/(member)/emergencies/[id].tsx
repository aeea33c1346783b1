export { EmergencyScreen as default } from '@/modules/emergency/screens/EmergencyScreen';
