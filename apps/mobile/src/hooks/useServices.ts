import { useContext } from 'react';

import type { AppServices } from '../platform/app-services';
import { ServicesContext } from '../providers/services-context';

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a DataProvider ancestor');
  return services;
}
