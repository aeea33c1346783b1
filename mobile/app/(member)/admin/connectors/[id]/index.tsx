export { ConnectorScreen as default } from '@/modules/connectors/screens/ConnectorScreen';
