import { dayOf } from '@olive/core/calendar';

import { useServices } from '../context/ServicesContext';

/** Read at each render, so that a form left open past midnight accepts the new day. */
export const useToday = () => dayOf(useServices().now());
