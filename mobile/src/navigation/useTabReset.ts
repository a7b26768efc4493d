import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

const SHOWING_RECORDS = ['Diary', 'Cellar', 'Area'];

/** After a restore or Delete all data, these tabs start anew: what they were open at may be gone. */
export function useTabReset(navigation: BottomTabBarProps['navigation']) {
  const { store } = useServices();
  useEffect(
    () =>
      store.onReplace(() =>
        navigation.dispatch(({ index, routes }) =>
          CommonActions.reset({
            index,
            routes: routes.map(({ name, key }) =>
              SHOWING_RECORDS.includes(name) ? { name } : { name, key },
            ),
          }),
        ),
      ),
    [store, navigation],
  );
}
