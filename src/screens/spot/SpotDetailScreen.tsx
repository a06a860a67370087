import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SpotDetailScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
