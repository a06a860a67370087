import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CameraScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
