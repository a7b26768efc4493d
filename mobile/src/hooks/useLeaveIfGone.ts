import { useEffect } from 'react';

import { useAppNavigation } from './routes';

/** Goes back from a screen whose subject has been deleted, there or anywhere else. */
export function useLeaveIfGone(isGone: boolean) {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (isGone) navigation.pop();
  }, [isGone, navigation]);
}
