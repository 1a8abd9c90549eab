import { createHouseRule, deleteHouseRule, updateHouseRule } from '../commands/houseRules';
import type { HouseRule } from '../domain/entities';
import { createCommandHook } from './createCommandHook';
import { useFamilyRecords } from './FamilyProvider';

export function useHouseRules(): HouseRule[] {
  return useFamilyRecords().houseRules;
}

export const useCreateHouseRule = createCommandHook(createHouseRule);
export const useUpdateHouseRule = createCommandHook(updateHouseRule);
export const useDeleteHouseRule = createCommandHook(deleteHouseRule);
