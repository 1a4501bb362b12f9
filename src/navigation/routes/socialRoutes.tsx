import { SocialLinksScreen } from '@/screens/social/SocialLinksScreen';

import { Stack } from '../Stack';

export const socialRoutes = <Stack.Screen name="SocialLinks" component={SocialLinksScreen} />;
