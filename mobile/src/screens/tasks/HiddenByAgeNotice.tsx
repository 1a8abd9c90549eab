import { NoticeBanner } from '../../components/feedback/NoticeBanner';
import { getAge } from '../../domain/age';
import { isAssigned, type Assignment } from '../../domain/assignment';
import { formatList } from '../../domain/text';
import { useActiveChildren } from '../../queries/children';
import { useToday } from '../../queries/time';

interface HiddenByAgeNoticeProps {
  assignment: Assignment;
}

/** Names the chosen children whom the age range excludes. */
export function HiddenByAgeNotice({ assignment }: HiddenByAgeNoticeProps) {
  const today = useToday();
  const hiddenNames = useActiveChildren()
    .filter((child) => assignment.childIds.includes(child.id) && !isAssigned(assignment, child, today))
    .map((child) => `${child.name} (${getAge(child, today)})`);
  if (hiddenNames.length === 0) return null;

  return (
    <NoticeBanner
      tone="warning"
      icon="eye-off-outline"
      message={`The age range hides this from ${formatList(hiddenNames)}`}
    />
  );
}
