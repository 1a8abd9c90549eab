import { familyRepository } from '../database/records';
import type { FamilyDraft } from '../domain/drafts';
import { defineCommand } from './context';
import { saveEdit } from './recordWrites';

export const updateFamily = defineCommand((scope, fields: Partial<FamilyDraft>) =>
  saveEdit(scope, { repository: familyRepository, changeType: 'saveFamily' }, scope.family, fields),
);
