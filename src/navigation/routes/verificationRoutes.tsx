import { ApplicationReviewScreen } from '@/screens/verification/ApplicationReviewScreen';
import { ReviewerQueueScreen } from '@/screens/verification/ReviewerQueueScreen';
import { VerificationScreen } from '@/screens/verification/VerificationScreen';

import { Stack } from '../Stack';

export const verificationRoutes = (
  <>
    <Stack.Screen name="Verification" component={VerificationScreen} />
    <Stack.Screen name="ReviewerQueue" component={ReviewerQueueScreen} />
    <Stack.Screen name="ApplicationReview" component={ApplicationReviewScreen} />
  </>
);
