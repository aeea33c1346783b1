import type { ReactElement } from 'react';
import { TypeForm } from '../components/TypeForm';

export function NewTypeScreen(): ReactElement {
  return <TypeForm />;
}
