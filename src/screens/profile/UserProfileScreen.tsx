import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function UserProfileScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
