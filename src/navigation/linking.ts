import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';

import type { RootStackParamList } from '@/lib/routeParams';

// `sign-in` has no screen: useSessionLifecycle handles it.
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [Linking.createURL('/'), 'fernfork://'],
  config: {
    // A linked screen opens above the tabs, so that its back button has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: 'discover',
          Favourites: 'favourites',
          StampCards: 'stamp-cards',
          Profile: 'profile',
        },
      },
      ProfileSetup: 'profile/setup',
      EditProfile: 'profile/edit',
      DeleteAccount: 'profile/delete',
      About: 'about',
      VenueDetail: { path: 'venues/:venueId', parse: { distanceKm: Number } },
      Scanner: 'stamp',
      StampCardDetail: 'stamp-cards/:cardId',
      MyVenues: 'my-venues',
      JoinVenue: 'join-venue',
      VenueEditor: 'venue-editor',
      VenueDashboard: 'my-venues/:venueId',
      MenuEditor: 'my-venues/:venueId/menus',
      VenueTeam: 'my-venues/:venueId/team',
      StampCardSettings: 'my-venues/:venueId/stamp-card',
      StampCode: 'my-venues/:venueId/stamp-code',
      RewardScanner: 'my-venues/:venueId/rewards',
      Verification: 'my-venues/:venueId/verification',
      SocialLinks: { path: 'my-venues/:venueId/social', alias: ['meta-connect'] },
      ReviewerQueue: 'applications',
      ApplicationReview: 'applications/:applicationId',
      ReportQueue: 'reports',
      GuidanceHub: 'articles',
      Article: 'articles/:articleId',
      ArticleEditor: 'article-editor',
    },
  },
};
