import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { type DeepLink, parseDeepLink } from '../domain/deepLinks';
import { useServices } from '../services/ServicesContext';
import type { RootStackParamList } from './routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

/**
 * Opens incoming links, and holds a share link until the user has signed in. Call the returned
 * function when navigation becomes ready and after each change of its state.
 */
export function useDeepLinks(navigation: Navigation): () => void {
  const { links } = useServices();
  const pendingLinkRef = useRef<DeepLink | null>(null);

  const openPendingLink = useCallback(() => {
    const link = pendingLinkRef.current;
    if (link !== null && canOpenLink(navigation, link)) {
      pendingLinkRef.current = null;
      navigation.dispatch(buildPushAction(link));
    }
  }, [navigation]);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const link = url === null ? null : parseDeepLink(url);
      if (link === null) {
        return;
      }
      if (canOpenLink(navigation, link)) {
        navigation.dispatch(buildPushAction(link));
      } else {
        pendingLinkRef.current = link;
      }
    }
    void links.getInitialUrl().then(receiveUrl);
    return links.addUrlListener(receiveUrl);
  }, [links, navigation]);

  return openPendingLink;
}

function canOpenLink(navigation: Navigation, link: DeepLink): boolean {
  if (!navigation.isReady()) {
    return false;
  }
  const routeNames = navigation.getRootState()?.routes.map(route => route.name) ?? [];
  const isSignInComplete = routeNames.includes('Main') && !routeNames.includes('MagicLink');
  return link.type === 'magicLink' || isSignInComplete;
}

function buildPushAction(link: DeepLink) {
  switch (link.type) {
    case 'tag':
      return StackActions.push('TagDetail', { tagId: link.tagId });
    case 'list':
      return StackActions.push('ListDetail', { listId: link.listId });
    case 'magicLink':
      return StackActions.push('MagicLink', { token: link.token });
  }
}
