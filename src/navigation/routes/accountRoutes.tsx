import { AboutScreen } from '@/screens/account/AboutScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';

import { Stack } from '../Stack';

export const accountRoutes = (
  <>
    <Stack.Screen
      name="ProfileSetup"
      component={ProfileSetupScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
