import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoCard } from '@/components/shared/InfoCard';
import { Text } from '@/components/shared/Text';
import type { CategoryEvidence } from '@/lib/api/generated';
import { CATEGORY_ICONS } from '@/lib/venueAttributes';

import { EvidenceStrip } from './EvidenceStrip';

interface EvidenceCardProps {
  evidence: CategoryEvidence;
  children?: ReactNode;
}

export function EvidenceCard({ evidence: { key, note, photos }, children }: EvidenceCardProps) {
  const { t } = useTranslation('common');
  const categoryName = t(`categories.${key}`);

  return (
    <InfoCard icon={CATEGORY_ICONS[key]} title={categoryName}>
      <Text color="textSecondary" selectable>
        {note}
      </Text>
      <EvidenceStrip categoryName={categoryName} photos={photos} />
      {children}
    </InfoCard>
  );
}
