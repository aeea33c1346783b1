import type { ReactElement } from 'react';
import { ConnectorForm } from '../components/ConnectorForm';

export function NewConnectorScreen(): ReactElement {
  return <ConnectorForm />;
}
