import { RewardScannerScreen } from '@/screens/loyalty/RewardScannerScreen';
import { ScannerScreen } from '@/screens/loyalty/ScannerScreen';
import { StampCardDetailScreen } from '@/screens/loyalty/StampCardDetailScreen';
import { StampCardSettingsScreen } from '@/screens/loyalty/StampCardSettingsScreen';
import { StampCodeScreen } from '@/screens/loyalty/StampCodeScreen';

import { Stack } from '../Stack';

const SCANNER_OPTIONS = { animation: 'slide_from_bottom' } as const;

export const loyaltyRoutes = (
  <>
    <Stack.Screen name="Scanner" component={ScannerScreen} options={SCANNER_OPTIONS} />
    <Stack.Screen name="StampCardDetail" component={StampCardDetailScreen} />
    <Stack.Screen name="StampCardSettings" component={StampCardSettingsScreen} />
    <Stack.Screen name="StampCode" component={StampCodeScreen} />
    <Stack.Screen name="RewardScanner" component={RewardScannerScreen} options={SCANNER_OPTIONS} />
  </>
);
