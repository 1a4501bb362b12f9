import { ArticleEditorScreen } from '@/screens/articles/ArticleEditorScreen';
import { ArticleScreen } from '@/screens/articles/ArticleScreen';
import { GuidanceHubScreen } from '@/screens/articles/GuidanceHubScreen';

import { Stack } from '../Stack';

export const articlesRoutes = (
  <>
    <Stack.Screen name="GuidanceHub" component={GuidanceHubScreen} />
    <Stack.Screen name="Article" component={ArticleScreen} />
    <Stack.Screen name="ArticleEditor" component={ArticleEditorScreen} />
  </>
);
