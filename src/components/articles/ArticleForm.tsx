import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Dialog } from '@/components/shared/Dialog';
import {
  DiscardChangesGuard,
  type DiscardChangesGuardHandle,
} from '@/components/shared/DiscardChangesGuard';
import { FormScreen } from '@/components/shared/FormScreen';
import { Header } from '@/components/shared/Header';
import { SegmentedControl } from '@/components/shared/SegmentedControl';
import { useArticleEditor } from '@/hooks/articles/useArticleEditor';
import type { ArticleDetail } from '@/lib/api/generated';
import type { RootNavigation } from '@/lib/routeParams';
import { showSuccessToast } from '@/lib/toast';

import { ArticleFields } from './ArticleFields';
import { ArticlePreview } from './ArticlePreview';
import { DeleteArticleButton } from './DeleteArticleButton';

const MODES = ['write', 'preview'] as const;

/** Edits `article`, or writes a new one when it is absent. */
export function ArticleForm({ article }: { article?: ArticleDetail }) {
  const { t } = useTranslation(['articles', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const guardRef = useRef<DiscardChangesGuardHandle>(null);
  const [mode, setMode] = useState<(typeof MODES)[number]>('write');
  const isPublished = Boolean(article?.publishedAt);

  function openSavedArticle(savedArticle: ArticleDetail) {
    showSuccessToast(t(savedArticle.publishedAt ? 'editor.published' : 'editor.draftSaved'));
    guardRef.current?.allowLeaving();
    navigation.popTo('Article', { articleId: savedArticle.id });
  }

  function leaveDeletedArticle() {
    showSuccessToast(t('deletion.done'));
    guardRef.current?.allowLeaving();
    navigation.popTo('GuidanceHub');
  }

  const editor = useArticleEditor({
    article,
    onSaved: openSavedArticle,
    onInvalid: () => setMode('write'),
  });
  const { form, savingStatus } = editor;

  return (
    <FormScreen
      header={
        <Header
          title={t(article ? 'editArticle' : 'newArticle')}
          actions={
            article && (
              <DeleteArticleButton articleId={article.id} onDeleted={leaveDeletedArticle} />
            )
          }
        />
      }
      actions={
        <>
          <Button
            variant="neutral"
            className="flex-1"
            label={t(isPublished ? 'editor.unpublish' : 'editor.saveDraft')}
            isLoading={savingStatus === 'draft'}
            disabled={savingStatus === 'published'}
            onPress={() => editor.saveArticle('draft')}
          />
          <Button
            className="flex-1"
            label={t(isPublished ? 'common:actions.save' : 'editor.publish')}
            isLoading={savingStatus === 'published'}
            disabled={savingStatus === 'draft'}
            onPress={() => editor.saveArticle('published')}
          />
        </>
      }
    >
      <SegmentedControl
        label={t('editor.mode')}
        options={MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'write' ? (
        <ArticleFields control={form.control} />
      ) : (
        <ArticlePreview values={form.getValues()} />
      )}
      <DiscardChangesGuard ref={guardRef} hasChanges={form.formState.isDirty} />
      <Dialog
        isOpen={editor.hasConflict}
        onClose={editor.dismissConflict}
        icon="git-compare-outline"
        tone="accent"
        title={t('conflict.title')}
        message={t('conflict.message')}
        confirmLabel={t('conflict.confirm')}
        cancelLabel={t('common:discardChanges.cancel')}
        onConfirm={editor.overwriteArticle}
      />
    </FormScreen>
  );
}
