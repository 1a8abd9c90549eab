import { houseRuleRepository } from '../database/records';
import type { HouseRuleDraft } from '../domain/drafts';
import type { HouseRule } from '../domain/entities';
import { MAX_RECORD_COUNT } from '../domain/limits';
import { defineCommand } from './context';
import { createRecord, updateRecord, type ListRecordType, type RecordEdit } from './recordWrites';

const HOUSE_RULE: ListRecordType<HouseRule> = {
  repository: houseRuleRepository,
  changeType: 'saveHouseRule',
  isActive: (houseRule) => !houseRule.deleted,
  maxCount: MAX_RECORD_COUNT.houseRules,
  pluralName: 'house rules',
};

export const createHouseRule = defineCommand((scope, draft: HouseRuleDraft) =>
  createRecord(scope, HOUSE_RULE, draft),
);

export const updateHouseRule = defineCommand((scope, edit: RecordEdit<HouseRuleDraft>) =>
  updateRecord(scope, HOUSE_RULE, edit),
);

export const deleteHouseRule = defineCommand((scope, id: string) =>
  updateRecord(scope, HOUSE_RULE, { id, fields: { deleted: true } }),
);
