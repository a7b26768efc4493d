import { createContext } from 'react';

import type { Services } from '../services/services';
import { useRequired } from './requiredContext';

export const ServicesContext = createContext<Services | null>(null);

export const useServices = () => useRequired(ServicesContext);
