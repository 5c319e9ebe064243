import { CommonActions, type NavigationState } from '@react-navigation/native';

import type { StackParamList } from './routes';

/** Returns an action for `navigation.dispatch` that closes the named screens and keeps the rest of the stack. */
export function removeRoutes(names: (keyof StackParamList)[]) {
  return (state: NavigationState) => {
    const routes = state.routes.filter(
      route => !names.some(name => name === route.name),
    );
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}
