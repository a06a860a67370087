import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function OwnProfileScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
