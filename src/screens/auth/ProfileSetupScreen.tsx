import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ProfileSetupScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
