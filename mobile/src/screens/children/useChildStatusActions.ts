import { useSnackbar } from '../../components/snackbar/SnackbarContext';
import type { Child } from '../../domain/entities';
import { formatList } from '../../domain/text';
import { useRestoreChild, useResumeChildren } from '../../queries/children';

/** Resume and restore, each confirmed by a snackbar. */
export function useChildStatusActions() {
  const { showSnackbar } = useSnackbar();
  const resumeMutation = useResumeChildren();
  const restoreMutation = useRestoreChild();

  function resumeChildren(children: Child[]): void {
    const message = `Tasks are back for ${formatList(children.map(({ name }) => name))}`;
    resumeMutation.mutate(
      children.map(({ id }) => id),
      { onSuccess: () => showSnackbar({ message }) },
    );
  }

  function restoreChild({ id, name }: Child): void {
    restoreMutation.mutate(id, {
      onSuccess: () => showSnackbar({ message: `${name} is back on the Dashboard` }),
    });
  }

  return { resumeChildren, restoreChild };
}
