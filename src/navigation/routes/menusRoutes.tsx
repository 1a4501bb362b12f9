import { MenuEditorScreen } from '@/screens/menus/MenuEditorScreen';

import { Stack } from '../Stack';

export const menusRoutes = <Stack.Screen name="MenuEditor" component={MenuEditorScreen} />;
