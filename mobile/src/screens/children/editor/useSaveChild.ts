import { useMutation } from '@tanstack/react-query';
import { pickChangedFields } from '../../../domain/drafts';
import type { Child } from '../../../domain/entities';
import { createPinHash } from '../../../kiosk/pinHash';
import { useCreateChild, useUpdateChild } from '../../../queries/children';
import { useServices } from '../../../services/ServicesContext';
import type { ChildFormOutput } from './childForm';

/** Creates a child, or saves the fields that differ from `initialChild`, the child as the editor opened it. */
export function useSaveChild(initialChild: Child | undefined) {
  const { crypto } = useServices();
  const createChild = useCreateChild({ isErrorInline: true });
  const updateChild = useUpdateChild({ isErrorInline: true });

  async function hashPin(pin: string) {
    const { hash, salt } = await createPinHash(crypto, pin);
    return { pinHash: hash, pinSalt: salt };
  }

  async function saveChild({ pin, ...profile }: ChildFormOutput): Promise<Child> {
    if (!initialChild) return createChild.mutateAsync({ ...profile, ...(await hashPin(pin)) });
    const pinFields = pin === '' ? {} : await hashPin(pin);
    const fields = { ...pickChangedFields(initialChild, profile), ...pinFields };
    return updateChild.mutateAsync({ id: initialChild.id, fields });
  }

  return useMutation({ mutationFn: saveChild, meta: { shouldReportError: true } });
}
