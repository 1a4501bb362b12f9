import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedList } from '@/components/shared/DividedList';
import type { IconName } from '@/components/shared/Icon';
import { InfoCard } from '@/components/shared/InfoCard';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ProgressBar } from '@/components/shared/ProgressBar';
import type { VenueChecklist } from '@/lib/api/generated';

type ChecklistItem = keyof VenueChecklist;

// In order of importance.
const ITEM_ICONS: Record<ChecklistItem, IconName> = {
  photos: 'camera-outline',
  address: 'location-outline',
  menu: 'restaurant-outline',
  hours: 'time-outline',
  description: 'create-outline',
  features: 'leaf-outline',
  contact: 'call-outline',
};
const ITEMS = Object.keys(ITEM_ICONS) as ChecklistItem[];

interface ChecklistCardProps {
  venueId: string;
  checklist: VenueChecklist;
}

export function ChecklistCard({ venueId, checklist }: ChecklistCardProps) {
  const { t } = useTranslation('venueManagement');
  const navigation = useNavigation();
  const remainingItems = ITEMS.filter((item) => !checklist[item]);
  const doneCount = ITEMS.length - remainingItems.length;
  const progressText = t('checklist.progress', { doneCount, totalCount: ITEMS.length });

  const openEditor = (item: ChecklistItem) => {
    if (item === 'menu') navigation.navigate('MenuEditor', { venueId });
    else
      navigation.navigate('VenueEditor', {
        venueId,
        section: item === 'description' ? 'basics' : item,
      });
  };

  if (remainingItems.length === 0)
    return <Notice tone="primary" message={t('checklist.complete')} />;

  return (
    <InfoCard icon="checkmark-done-outline" title={t('checklist.title')} subtitle={progressText}>
      <ProgressBar value={doneCount / ITEMS.length} label={progressText} />
      <View className="-my-2">
        <DividedList>
          {remainingItems.map((item) => (
            <ListRow
              key={item}
              icon={ITEM_ICONS[item]}
              tone={item === 'photos' || item === 'address' ? 'accent' : 'neutral'}
              title={t(`checklist.${item}.title`)}
              subtitle={t(`checklist.${item}.reason`)}
              onPress={() => openEditor(item)}
            />
          ))}
        </DividedList>
      </View>
    </InfoCard>
  );
}
