export { EditConnectorScreen as default } from '@/modules/connectors/screens/EditConnectorScreen';
