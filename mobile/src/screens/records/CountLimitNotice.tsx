import { useState } from 'react';
import { NoticeBanner } from '../../components/feedback/NoticeBanner';

interface CountLimitNoticeProps {
  activeCount: number;
  maxCount: number;
  pluralName: string;
}

/** Says, before the parent fills in the form, that a new record would be refused. */
export function CountLimitNotice({ activeCount, maxCount, pluralName }: CountLimitNoticeProps) {
  // The count on opening, so that saving the last allowed record does not show the notice.
  const [initialCount] = useState(activeCount);
  if (Math.min(initialCount, activeCount) < maxCount) return null;

  return (
    <NoticeBanner
      tone="warning"
      icon="alert-circle"
      message={`You've reached the limit of ${maxCount} ${pluralName}. Remove one before you add another.`}
    />
  );
}
