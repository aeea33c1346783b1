export { NewConnectorScreen as default } from '@/modules/connectors/screens/NewConnectorScreen';
