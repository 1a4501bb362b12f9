import { ReportQueueScreen } from '@/screens/reports/ReportQueueScreen';

import { Stack } from '../Stack';

export const reportsRoutes = <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />;
