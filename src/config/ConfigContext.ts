import { createRequiredContext } from '../utils/createRequiredContext';
import type { AppConfig } from './appConfig';

export const [ConfigContext, useConfig] =
  createRequiredContext<AppConfig>('ConfigContext');
