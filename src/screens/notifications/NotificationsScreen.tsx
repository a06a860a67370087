import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function NotificationsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
