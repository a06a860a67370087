import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function MapScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
