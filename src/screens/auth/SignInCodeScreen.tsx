import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SignInCodeScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
