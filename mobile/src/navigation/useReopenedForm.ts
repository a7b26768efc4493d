import { CommonActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useLaunch } from '../context/LaunchGate';
import type { RootRoutes } from '../hooks/routes';

/** Reopens the form that was left open, however late storage answers, in place of one that waits. */
export function useReopenedForm(navigator: NavigationContainerRefWithCurrent<RootRoutes>) {
  const form = useLaunch().stored?.parkedForm;
  useEffect(() => {
    const state = navigator.getRootState();
    if (!form || !state) return;
    Keyboard.dismiss();
    const routes = [
      ...state.routes.filter(({ name }) => name !== 'MillingForm'),
      { name: 'MillingForm', params: { form, wasParked: true } },
    ];
    navigator.dispatch(CommonActions.reset({ ...state, index: routes.length - 1, routes }));
  }, [navigator, form]);
}
