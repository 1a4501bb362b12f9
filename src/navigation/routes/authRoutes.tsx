import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { Stack } from '../Stack';

export const authRoutes = <Stack.Screen name="Welcome" component={WelcomeScreen} />;
