import type { ComponentProps, ReactNode } from 'react';

import { QueryView } from './QueryView';
import { ScrollScreen } from './ScrollScreen';
import { SkeletonList } from './SkeletonList';

interface QueryScreenProps<Data> {
  header: ReactNode;
  query: ComponentProps<typeof QueryView<Data>>['query'];
  skeleton?: ReactNode;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading, offline and error states of a form screen until `query` has data. */
export function QueryScreen<Data>({
  header,
  query,
  skeleton = <SkeletonList variant="form" />,
  children,
}: QueryScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);

  return (
    <ScrollScreen header={header}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </ScrollScreen>
  );
}
