import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { MagicLinkScreen } from '../screens/auth/MagicLinkScreen';
import { MagicLinkSentScreen } from '../screens/auth/MagicLinkSentScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { BlockedUsersScreen } from '../screens/blockedUsers/BlockedUsersScreen';
import { ImportDetailScreen } from '../screens/import/ImportDetailScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { AddPlacesScreen } from '../screens/listDetail/AddPlacesScreen';
import { ListDetailScreen } from '../screens/listDetail/ListDetailScreen';
import { ListMapScreen } from '../screens/listDetail/ListMapScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { PasswordScreen } from '../screens/profile/PasswordScreen';
import { TagDetailScreen } from '../screens/tagDetail/TagDetailScreen';
import { TagEditorScreen } from '../screens/tagEditor/TagEditorScreen';
import { UserProfileScreen } from '../screens/userProfile/UserProfileScreen';
import { useAppSelector } from '../store/hooks';
import { selectCurrentUserId } from '../store/profileSelectors';
import { selectSessionStatus } from '../store/sessionSlice';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack() {
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  // A new navigationKey removes the screens of the previous session from the stack.
  const navigationKey = useAppSelector(selectCurrentUserId) ?? 'signedOut';
  const isMotionReduced = useReducedMotion();
  // Not `presentation: 'modal'`, because a native modal would cover sheets, dialogs and toasts.
  const modalOptions: NativeStackNavigationOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    gestureEnabled: false,
  };

  return (
    <Stack.Navigator
      screenOptions={{ animation: isMotionReduced ? 'fade' : 'default', headerShown: false }}
    >
      {isSignedIn ? (
        <Stack.Group navigationKey={navigationKey}>
          <Stack.Screen component={MainTabs} name="Main" />
          <Stack.Screen component={TagEditorScreen} name="TagEditor" options={modalOptions} />
          <Stack.Screen component={TagDetailScreen} name="TagDetail" />
          <Stack.Screen component={ListDetailScreen} name="ListDetail" />
          <Stack.Screen
            component={ListMapScreen}
            name="ListMap"
            options={{ animation: 'fade', fullScreenGestureEnabled: false }}
          />
          <Stack.Screen component={AddPlacesScreen} name="AddPlaces" options={modalOptions} />
          <Stack.Screen component={UserProfileScreen} name="UserProfile" />
          <Stack.Screen component={EditProfileScreen} name="EditProfile" />
          <Stack.Screen component={PasswordScreen} name="Password" />
          <Stack.Screen component={BlockedUsersScreen} name="BlockedUsers" />
          <Stack.Screen component={ImportScreen} name="Import" />
          <Stack.Screen component={ImportDetailScreen} name="ImportDetail" />
          <Stack.Screen component={DeleteAccountScreen} name="DeleteAccount" />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen component={SignInScreen} name="SignIn" />
          <Stack.Screen component={SignUpScreen} name="SignUp" />
        </Stack.Group>
      )}
      <Stack.Screen
        component={MagicLinkSentScreen}
        name="MagicLinkSent"
        navigationKey={navigationKey}
      />
      {/* This screen stays mounted while the session starts, then resets the stack itself. */}
      <Stack.Screen component={MagicLinkScreen} name="MagicLink" />
    </Stack.Navigator>
  );
}
