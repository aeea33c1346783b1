export { ConnectorsScreen as default } from '@/modules/connectors/screens/ConnectorsScreen';
