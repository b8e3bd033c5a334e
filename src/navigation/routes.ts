import type { NavigatorScreenParams } from '@react-navigation/native';
import type { PasswordPrompt, UserSummary } from '../api/generated';
import type { Coordinates } from '../domain/geometry';
import type { NewTagPrefill } from '../domain/tagForm';

export type MainTabParamList = {
  Map: { focus: { tagId: string; position: Coordinates } } | undefined;
  Feed: undefined;
  Lists: undefined;
  Friends: undefined;
  Profile: undefined;
};

/** Without `position`, the editor asks the user to place the pin before saving. */
type NewTagParams = { position?: Coordinates; prefill?: NewTagPrefill };

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email: string } | undefined;
  MagicLinkSent: { email: string; isPasswordReset: boolean };
  MagicLink: { token: string };
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  TagEditor: { tagId: string } | NewTagParams;
  TagDetail: { tagId: string };
  ListDetail: { listId: string };
  ListMap: { listId: string };
  AddPlaces: { listId: string };
  UserProfile: { user: UserSummary };
  EditProfile: undefined;
  Password: { prompt: PasswordPrompt } | undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Import: undefined;
  ImportDetail: { importId: string };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
