import { useMemo, type ReactNode } from 'react';
import type { Executor } from '../database/openDatabase';
import {
  childRepository,
  findFamily,
  houseRuleRepository,
  listMembers,
  rewardRepository,
  taskRepository,
} from '../database/records';
import { children, families, houseRules, members, rewards, tasks } from '../database/schema';
import { getLocalDate } from '../domain/calendar';
import { createRequiredContext } from '../utils/createRequiredContext';
import { TodayContext, useCurrentMinute } from './time';
import { useDatabaseQuery } from './useDatabaseQuery';

export const FAMILY_RECORDS_KEY = ['familyRecords'];

/** Everything but the ledger. It is small, so it is read once and screens use it without a loading state. */
async function readFamilyRecords(executor: Executor) {
  const family = await findFamily(executor);
  if (!family) return null;
  return {
    family,
    members: await listMembers(executor),
    children: await childRepository.list(executor),
    tasks: await taskRepository.list(executor),
    rewards: await rewardRepository.list(executor),
    houseRules: await houseRuleRepository.list(executor),
  };
}

export type FamilyRecords = NonNullable<Awaited<ReturnType<typeof readFamilyRecords>>>;

const [FamilyRecordsContext, useFamilyRecords] = createRequiredContext<FamilyRecords>('FamilyRecordsContext');

export { useFamilyRecords };

export function useFamilyRecordsQuery() {
  return useDatabaseQuery({
    key: FAMILY_RECORDS_KEY,
    tables: [families, members, children, tasks, rewards, houseRules],
    read: readFamilyRecords,
  });
}

export function FamilyProvider(props: { records: FamilyRecords; children: ReactNode }) {
  const { timeZone } = props.records.family;
  const minute = useCurrentMinute();
  const today = useMemo(() => getLocalDate(minute, timeZone), [minute, timeZone]);

  return (
    <FamilyRecordsContext value={props.records}>
      <TodayContext value={today}>{props.children}</TodayContext>
    </FamilyRecordsContext>
  );
}
