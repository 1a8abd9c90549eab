import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { FormNumberStepper } from '../../components/forms/FormNumberStepper';
import { createWholeNumberSchema } from '../../components/forms/wholeNumber';
import { Card } from '../../components/layout/Card';
import type { HouseRuleDraft } from '../../domain/drafts';
import { INTEGER_RANGE, MAX_RECORD_COUNT, MAX_TEXT_LENGTH } from '../../domain/limits';
import { createTextSchema } from '../../domain/validation';
import type { ParentScreenProps } from '../../navigation/types';
import {
  useCreateHouseRule,
  useDeleteHouseRule,
  useHouseRules,
  useUpdateHouseRule,
} from '../../queries/houseRules';
import { CountLimitNotice } from '../records/CountLimitNotice';
import { RecordEditorPage } from '../records/RecordEditorPage';
import { TitleAndIconFields } from '../records/TitleAndIconFields';

const NEW_RULE_DRAFT: HouseRuleDraft = { title: '', icon: 'alert-circle', amount: 2 };

const houseRuleSchema = z.object({
  title: createTextSchema(MAX_TEXT_LENGTH.title, 'Give the rule a title'),
  icon: z.string(),
  amount: createWholeNumberSchema(INTEGER_RANGE.deduction),
});

export function HouseRuleEditorScreen({ route }: ParentScreenProps<'HouseRuleEditor'>) {
  const { houseRuleId } = route.params;
  const houseRules = useHouseRules();
  const houseRule = houseRules.find(({ id }) => id === houseRuleId);
  const writes = { create: useCreateHouseRule(), update: useUpdateHouseRule(), remove: useDeleteHouseRule() };

  const [initialDraft] = useState<HouseRuleDraft>(houseRule ?? NEW_RULE_DRAFT);
  const form = useForm({
    resolver: zodResolver(houseRuleSchema),
    defaultValues: { ...initialDraft, amount: String(initialDraft.amount) },
  });

  return (
    <RecordEditorPage noun="rule" record={houseRule} initialDraft={initialDraft} form={form} writes={writes}>
      {houseRuleId === undefined && (
        <CountLimitNotice
          activeCount={houseRules.length}
          maxCount={MAX_RECORD_COUNT.houseRules}
          pluralName="house rules"
        />
      )}
      <Card>
        <TitleAndIconFields placeholder="What isn't OK?" />
        <FormNumberStepper
          hasCoin
          control={form.control}
          name="amount"
          label="Takes away"
          {...INTEGER_RANGE.deduction}
        />
      </Card>
      <NoticeBanner
        tone="neutral"
        icon="information-circle-outline"
        message="When a rule is broken, tap Deduct on the child's card. A balance never drops below zero."
      />
    </RecordEditorPage>
  );
}
