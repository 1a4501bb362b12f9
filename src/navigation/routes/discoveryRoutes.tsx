import { VenueDetailScreen } from '@/screens/discovery/VenueDetailScreen';

import { Stack } from '../Stack';

export const discoveryRoutes = <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />;
