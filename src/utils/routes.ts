import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Capture } from './capture';
import type { Coordinate } from './geo';

export interface MapFocus extends Coordinate {
  /** The spot's creation time. The map switches to All if its filter would hide the spot. */
  createdAt: string;
}

export type TabParams = {
  Map: { focus?: MapFocus; ownSpotsOnly?: boolean } | undefined;
  Search: undefined;
  Camera: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type RootParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CapturePreview: { capture: Capture };
  SpotDetail: { spotId: string };
  UserProfile: { userId: string };
  UserSpots: { userId: string };
  FollowList: { userId: string; kind: 'followers' | 'following' };
  EditProfile: undefined;
  Settings: undefined;
  BlockList: undefined;
  Reports: undefined;
  DataExport: undefined;
  AccountDeletion: undefined;
};

/** The type argument of `useNavigation` for `push` and `popTo`. */
export type RootNavigation = NativeStackNavigationProp<RootParams>;

export interface ScreenProps<Name extends keyof (RootParams & TabParams)> {
  route: RouteProp<RootParams & TabParams, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootParams {}
  }
}
