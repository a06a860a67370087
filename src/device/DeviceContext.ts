import { createRequiredContext } from '../utils/createRequiredContext';
import type { DeviceServices } from './services';

export const [DeviceContext, useDevice] =
  createRequiredContext<DeviceServices>('DeviceContext');
