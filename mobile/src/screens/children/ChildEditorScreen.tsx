import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { PillButton } from '../../components/controls/PillButton';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { SheetFrame } from '../../components/sheets/SheetFrame';
import type { Child } from '../../domain/entities';
import { MAX_RECORD_COUNT } from '../../domain/limits';
import { useParentNavigation, type ParentScreenProps } from '../../navigation/types';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { useActiveChildren, useChild } from '../../queries/children';
import { useToday } from '../../queries/time';
import { useSingleSubmit } from '../../utils/useSingleSubmit';
import { CountLimitNotice } from '../records/CountLimitNotice';
import { AppearanceFields } from './editor/AppearanceFields';
import {
  buildChildValues,
  buildNewChildValues,
  createChildSchema,
  type ChildFormOutput,
  type ChildFormValues,
} from './editor/childForm';
import { DisplayModeField } from './editor/DisplayModeField';
import { ProfileFields } from './editor/ProfileFields';
import { QuickStartContent } from './editor/QuickStartContent';
import { RemoveChildSheet } from './editor/RemoveChildSheet';
import { useSaveChild } from './editor/useSaveChild';
import { RemovedChildPage } from './RemovedChildPage';

export function ChildEditorScreen({ route }: ParentScreenProps<'ChildEditor'>) {
  const { childId } = route.params;
  // Edits are compared with the child as it was on opening, so that a co-parent's change meanwhile is kept.
  const [initialChild] = useState(useChild(childId));
  if (childId !== undefined && !initialChild) return <RemovedChildPage />;
  return <ChildEditor initialChild={initialChild} />;
}

function ChildEditor({ initialChild }: { initialChild: Child | undefined }) {
  const navigation = useParentNavigation();
  const siblings = useActiveChildren();
  const isNewChild = initialChild === undefined;
  const form = useForm<ChildFormValues, unknown, ChildFormOutput>({
    resolver: zodResolver(createChildSchema(useToday(), isNewChild)),
    defaultValues: initialChild ? buildChildValues(initialChild) : buildNewChildValues(siblings),
  });
  const saveChild = useSaveChild(initialChild);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const [createdChild, setCreatedChild] = useState<Child | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);

  const submitChild = useSingleSubmit(saveChild, (child) => {
    Keyboard.dismiss();
    if (isNewChild) setCreatedChild(child);
    else leaveScreen();
  });

  const finishQuickStart = () => {
    setCreatedChild(null);
    leaveScreen();
  };

  const openRemoveSheet = () => {
    Keyboard.dismiss();
    setIsRemoving(true);
  };

  const handleRemoved = () => {
    setIsRemoving(false);
    // An existing child's editor opens from their page, which closes with it.
    leaveScreen(() => navigation.pop(2));
  };

  return (
    <Page
      header={
        <PageHeader
          title={isNewChild ? 'New child' : 'Edit child'}
          action={!isNewChild && <PillButton label="Remove" variant="dangerText" onPress={openRemoveSheet} />}
          onClose={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          label="Save child"
          isLoading={saveChild.isPending}
          onPress={() => void form.handleSubmit(submitChild)()}
        />
      }
    >
      {isNewChild && (
        <CountLimitNotice
          activeCount={siblings.length}
          maxCount={MAX_RECORD_COUNT.children}
          pluralName="children"
        />
      )}
      <ProfileFields form={form} isNewChild={isNewChild} />
      <AppearanceFields form={form} />
      <DisplayModeField form={form} />
      {isRemoving && initialChild && (
        <RemoveChildSheet
          child={initialChild}
          onRemoved={handleRemoved}
          onClose={() => setIsRemoving(false)}
        />
      )}
      {createdChild && (
        <SheetFrame onClose={finishQuickStart}>
          <QuickStartContent child={createdChild} />
        </SheetFrame>
      )}
      {discardSheet}
    </Page>
  );
}
