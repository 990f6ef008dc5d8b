import { AppState } from 'react-native';

import type { LifecycleService, LifecycleState } from './services';

function parseAppState(appState: string | null | undefined): LifecycleState {
  return appState === 'active' || appState === 'background' ? appState : 'inactive';
}

export const lifecycle: LifecycleService = {
  getState: () => parseAppState(AppState.currentState),

  watchState(onChange) {
    const subscription = AppState.addEventListener('change', (appState) =>
      onChange(parseAppState(appState)),
    );

    return () => subscription.remove();
  },
};
