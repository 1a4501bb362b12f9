import { JoinVenueScreen } from '@/screens/venueManagement/JoinVenueScreen';
import { MyVenuesScreen } from '@/screens/venueManagement/MyVenuesScreen';
import { VenueDashboardScreen } from '@/screens/venueManagement/VenueDashboardScreen';
import { VenueEditorScreen } from '@/screens/venueManagement/VenueEditorScreen';
import { VenueTeamScreen } from '@/screens/venueManagement/VenueTeamScreen';

import { Stack } from '../Stack';

export const venueManagementRoutes = (
  <>
    <Stack.Screen name="MyVenues" component={MyVenuesScreen} />
    <Stack.Screen name="JoinVenue" component={JoinVenueScreen} />
    <Stack.Screen name="VenueDashboard" component={VenueDashboardScreen} />
    <Stack.Screen name="VenueEditor" component={VenueEditorScreen} />
    <Stack.Screen name="VenueTeam" component={VenueTeamScreen} />
  </>
);
