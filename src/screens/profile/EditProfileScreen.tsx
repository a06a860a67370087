import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function EditProfileScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
