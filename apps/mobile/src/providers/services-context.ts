import { createContext } from 'react';

import type { AppServices } from '../platform/app-services';

export const ServicesContext = createContext<AppServices | null>(null);
