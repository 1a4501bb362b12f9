import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/lib/routeParams';

export const Stack = createNativeStackNavigator<RootStackParamList>();
