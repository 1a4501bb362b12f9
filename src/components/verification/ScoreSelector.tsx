import { clsx } from 'clsx';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/shared/Field';
import { Text } from '@/components/shared/Text';
import type { DecisionFormValues } from '@/hooks/verification/useDecisionForm';
import type { SustainabilityCategory } from '@/lib/api/generated';
import { RUBRIC_SCORES } from '@/lib/venueAttributes';

interface ScoreSelectorProps {
  control: Control<DecisionFormValues>;
  category: SustainabilityCategory;
}

export function ScoreSelector({ control, category }: ScoreSelectorProps) {
  const { t } = useTranslation(['verification', 'common']);
  const { field, fieldState } = useController({ control, name: `scores.${category}` });
  const selectedScore = RUBRIC_SCORES.find((score) => score === field.value);
  const label = t('review.scoreLabel', { category: t(`common:categories.${category}`) });
  const hint =
    selectedScore === undefined ? t('review.notScored') : t(`common:rubric.${selectedScore}`);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {/* The wider negative margin keeps six 44 pt targets in one row on a 320 pt screen. */}
      <View role="radiogroup" aria-label={label} className="-mx-2 flex-row min-[360px]:-mx-0.5">
        {RUBRIC_SCORES.map((score) => {
          const isSelected = score === selectedScore;
          return (
            <Pressable
              key={score}
              role="radio"
              aria-label={t('review.scoreOption', { score, meaning: t(`common:rubric.${score}`) })}
              aria-checked={isSelected}
              onPress={() => field.onChange(score)}
              className="flex-1 px-0.5 active:opacity-70"
            >
              <View
                className={clsx(
                  'min-h-12 items-center justify-center rounded-chip border',
                  isSelected ? 'bg-primary' : 'bg-surface-muted',
                  fieldState.error ? 'border-error' : 'border-transparent',
                )}
              >
                <Text variant="subheading" color={isSelected ? 'onPrimary' : 'text'}>
                  {score}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
