import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Card } from './Card';
import { DividedList } from './DividedList';

interface ListGroupProps {
  className?: string;
  children: ReactNode;
}

export function ListGroup({ className, children }: ListGroupProps) {
  return (
    <Card padding="none" className={clsx('px-4 py-1', className)}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}
