import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `onChange` when the focused route is no longer the one that was focused on mount. */
export function useRouteChange(onChange: () => void): void {
  // Unlike useNavigation, the container also reports changes to a caller outside every screen.
  const container = useContext(NavigationContainerRefContext);
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const initialRouteKey = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== initialRouteKey) {
        handleChange();
      }
    });
  }, [container]);
}
