import { CommonActions, type NavigationProp, useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../../store/hooks';
import { selectSessionStatus } from '../../../store/sessionSlice';

type ParamList = ReactNavigation.RootParamList;
export type LinkRequest = ParamList['MagicLinkSent'];
type NextRoute =
  | { name: 'MagicLinkSent'; params: LinkRequest }
  | { name: 'Password'; params: ParamList['Password'] };

const LINK_ROUTE_NAMES: (keyof ParamList)[] = ['SignUp', 'Password', 'MagicLinkSent', 'MagicLink'];

interface MagicLinkNavigation {
  /** Undefined if the app has restarted since the link was requested. */
  linkRequest: LinkRequest | undefined;
  /** Closes the screens that request or open a link. Other screens keep their state. */
  closeLinkScreens: (...nextRoutes: NextRoute[]) => void;
}

export function useMagicLinkNavigation(): MagicLinkNavigation {
  const navigation = useNavigation<NavigationProp<ParamList>>();
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const sentRoute = navigation.getState().routes.find(route => route.name === 'MagicLinkSent');

  function closeLinkScreens(...nextRoutes: NextRoute[]) {
    navigation.dispatch(state => {
      const otherRoutes = state.routes.filter(route => !LINK_ROUTE_NAMES.includes(route.name));
      const baseRoutes =
        otherRoutes.length > 0 ? otherRoutes : [{ name: isSignedIn ? 'Main' : 'SignIn' }];
      const routes = [...baseRoutes, ...nextRoutes];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
  }

  return { linkRequest: sentRoute?.params as LinkRequest | undefined, closeLinkScreens };
}
