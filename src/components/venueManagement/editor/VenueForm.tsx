import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { Dialog } from '@/components/shared/Dialog';
import {
  DiscardChangesGuard,
  type DiscardChangesGuardHandle,
} from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import { useVenueEditor, type SaveAction } from '@/hooks/venueManagement/useVenueEditor';
import type { ManagedVenue } from '@/lib/api/generated';
import { confirmUploadsFinished } from '@/lib/photoUploads';
import type { RootNavigation, VenueEditorSection } from '@/lib/routeParams';
import { findFirstSection, MAX_VENUE_PHOTO_COUNT, VENUE_EDITOR_SECTIONS } from '@/lib/venueForm';
import { spacing } from '@/theme/dimensions';

import { AddressSection } from './AddressSection';
import { BasicsSection } from './BasicsSection';
import { ContactSection } from './ContactSection';
import { EditorActions } from './EditorActions';
import { FeaturesSection } from './FeaturesSection';
import { HoursSection } from './HoursSection';

const OPTIONAL_SECTIONS: VenueEditorSection[] = ['contact', 'hours', 'features'];

interface VenueFormProps {
  header: ReactNode;
  /** Absent for a new venue. */
  venue?: ManagedVenue;
  /** Limits the form to one section. */
  section?: VenueEditorSection;
}

export function VenueForm({ header, venue, section }: VenueFormProps) {
  const { t } = useTranslation(['venueManagement', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const guardRef = useRef<DiscardChangesGuardHandle>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsetsRef = useRef(new Map<VenueEditorSection, number>());

  const editor = useVenueEditor({
    initialVenue: venue,
    onSaved: (savedVenue) => {
      guardRef.current?.allowLeaving();
      if (venue) navigation.goBack();
      else navigation.replace('VenueDashboard', { venueId: savedVenue.id });
    },
    onInvalid: (fieldNames) => {
      const invalidSection = findFirstSection(fieldNames);
      if (invalidSection)
        scrollRef.current?.scrollTo({ y: sectionOffsetsRef.current.get(invalidSection) });
    },
  });
  const { control } = editor;

  const photos = useController({ control, name: 'photos' });
  const uploads = usePhotoUploads({
    purpose: 'venue',
    maxCount: MAX_VENUE_PHOTO_COUNT,
    photos: photos.field.value,
    onChange: photos.field.onChange,
  });

  const submitForm = (action: SaveAction) => {
    if (confirmUploadsFinished(uploads)) editor.submitForm(action);
  };

  const contentBySection: Record<VenueEditorSection, ReactNode> = {
    photos: (
      <PhotoStrip
        uploads={uploads}
        label={t('editor.photosLabel')}
        hint={t('editor.photosHint')}
        error={photos.fieldState.error?.message}
      />
    ),
    basics: <BasicsSection control={control} />,
    address: <AddressSection control={control} />,
    contact: <ContactSection control={control} />,
    hours: <HoursSection control={control} />,
    features: <FeaturesSection control={control} />,
  };

  return (
    <FormScreen
      header={header}
      scrollRef={scrollRef}
      actions={
        <EditorActions
          canPublish={!section && venue?.status !== 'published'}
          isDraft={venue?.status !== 'hidden'}
          pendingAction={editor.pendingAction}
          onSubmit={submitForm}
        />
      }
    >
      {(section ? [section] : VENUE_EDITOR_SECTIONS).map((name) => (
        <View
          key={name}
          className="gap-4"
          onLayout={(event) =>
            sectionOffsetsRef.current.set(name, event.nativeEvent.layout.y - spacing[5])
          }
        >
          {!section && name !== 'photos' && (
            <SectionHeader
              title={t(`editor.sections.${name}`)}
              description={OPTIONAL_SECTIONS.includes(name) ? t('editor.optional') : undefined}
            />
          )}
          {contentBySection[name]}
        </View>
      ))}
      <Dialog
        isOpen={editor.hasConflict}
        tone="accent"
        icon="people-outline"
        title={t('editor.conflictTitle')}
        message={t('editor.conflictMessage')}
        confirmLabel={t('editor.conflictConfirm')}
        cancelLabel={t('common:discardChanges.cancel')}
        onConfirm={editor.resolveConflict}
        onClose={editor.dismissConflict}
      />
      <DiscardChangesGuard
        ref={guardRef}
        hasChanges={editor.hasChanges || uploads.isUploading || uploads.hasFailedUploads}
      />
    </FormScreen>
  );
}
