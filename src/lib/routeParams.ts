import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Discover: undefined;
  Favourites: undefined;
  StampCards: undefined;
  Profile: undefined;
};

export type VenueEditorSection = 'photos' | 'basics' | 'address' | 'contact' | 'hours' | 'features';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Welcome: undefined;
  ProfileSetup: undefined;
  EditProfile: undefined;
  About: undefined;
  DeleteAccount: undefined;
  VenueDetail: { venueId: string; distanceKm?: number };
  Scanner: { venueId?: string; nonce?: string } | undefined;
  StampCardDetail: { cardId: string; hasNewStamp?: boolean };
  MyVenues: undefined;
  JoinVenue: undefined;
  VenueDashboard: { venueId: string };
  VenueEditor: { venueId?: string; section?: VenueEditorSection } | undefined;
  MenuEditor: { venueId: string };
  VenueTeam: { venueId: string };
  StampCardSettings: { venueId: string };
  StampCode: { venueId: string };
  RewardScanner: { venueId: string };
  Verification: { venueId: string };
  ReviewerQueue: undefined;
  ApplicationReview: { applicationId: string };
  ReportQueue: undefined;
  SocialLinks: { venueId: string; connectCode?: string };
  GuidanceHub: undefined;
  Article: { articleId: string };
  ArticleEditor: { articleId?: string } | undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
