import { useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { PillButton } from '../../components/controls/PillButton';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import { pickChangedFields } from '../../domain/drafts';
import { capitalizeText } from '../../domain/text';
import { useParentNavigation } from '../../navigation/types';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useSingleSubmit } from '../../utils/useSingleSubmit';
import { RemoveSheet } from './RemoveSheet';
import type { EditableRecord, RecordNoun, RecordWrite } from './types';

interface RecordWrites<Draft> {
  create: RecordWrite<Draft>;
  update: RecordWrite<{ id: string; fields: Partial<Draft> }>;
  remove: RecordWrite<string>;
  restore?: RecordWrite<string>;
}

interface RecordEditorPageProps<Values extends FieldValues, Draft> {
  noun: RecordNoun;
  /** The stored record. Undefined for a new one, and once any device has deleted it. */
  record: EditableRecord | undefined;
  /** The draft when the editor opened. Only fields that differ from it are saved, which keeps a co-parent's edits. */
  initialDraft: Draft;
  form: UseFormReturn<Values, unknown, Draft>;
  writes: RecordWrites<Draft>;
  children: ReactNode;
}

export function RecordEditorPage<Values extends FieldValues, Draft extends { title: string }>({
  noun,
  record,
  initialDraft,
  form,
  writes: { create, update, remove, restore },
  children,
}: RecordEditorPageProps<Values, Draft>) {
  const navigation = useParentNavigation();
  const { showSnackbar } = useSnackbar();
  const { isDirty } = useFormState({ control: form.control });
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty);
  const [isNew] = useState(record === undefined);
  const [recordToRemove, setRecordToRemove] = useState<EditableRecord | null>(null);

  const isSaving = [create, update, restore].some((write) => write?.isPending);
  const isRemovedHere = remove.isPending || remove.isSuccess;
  const isInactive = record?.active === false && !isRemovedHere;

  const finishEditing = (message: string) => {
    setRecordToRemove(null);
    showSnackbar({ message });
    leaveScreen();
  };

  const submitCreate = useSingleSubmit(create, () => finishEditing(`${capitalizeText(noun)} added`));
  const submitUpdate = useSingleSubmit(update, () => finishEditing(`${capitalizeText(noun)} saved`));

  const saveDraft = (draft: Draft) => {
    if (!record) {
      submitCreate(draft);
      return;
    }
    const saveEdits = () => submitUpdate({ id: record.id, fields: pickChangedFields(initialDraft, draft) });
    if (isInactive) restore?.mutate(record.id, { onSuccess: saveEdits });
    else saveEdits();
  };

  const openRemoveSheet = (target: EditableRecord) => {
    Keyboard.dismiss();
    setRecordToRemove(target);
  };

  const removeButton = record && !isInactive && (
    <PillButton label="Remove" variant="dangerText" onPress={() => openRemoveSheet(record)} />
  );

  return (
    <Page
      header={
        <PageHeader
          title={`${isNew ? 'New' : 'Edit'} ${noun}`}
          action={removeButton}
          onClose={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          label={isInactive ? 'Save and restore' : `Save ${noun}`}
          isLoading={isSaving}
          onPress={() => void form.handleSubmit(saveDraft)()}
        />
      }
    >
      {!isNew && !record && !isRemovedHere && (
        <NoticeBanner
          tone="warning"
          icon="alert-circle"
          message={`This ${noun} was removed on another device. Saving adds it again.`}
        />
      )}
      {isInactive && (
        <NoticeBanner
          tone="warning"
          icon="eye-off-outline"
          message={`This ${noun} is inactive, so children can't see it.`}
        />
      )}
      <FormProvider {...form}>{children}</FormProvider>
      {recordToRemove && (
        <RemoveSheet
          noun={noun}
          record={recordToRemove}
          remove={remove}
          onRemoved={finishEditing}
          onClose={() => setRecordToRemove(null)}
        />
      )}
      {discardSheet}
    </Page>
  );
}
