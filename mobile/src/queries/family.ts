import { updateFamily } from '../commands/family';
import type { Family, Member } from '../domain/entities';
import { createCommandHook } from './createCommandHook';
import { useFamilyRecords } from './FamilyProvider';

export function useFamily(): Family {
  return useFamilyRecords().family;
}

export function useMembers(): Member[] {
  return useFamilyRecords().members;
}

export const useUpdateFamily = createCommandHook(updateFamily);
