import { useState } from 'react';
import { ControlIconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { RowCard } from '../../components/layout/RowCard';
import { SheetFrame } from '../../components/sheets/SheetFrame';
import type { Child } from '../../domain/entities';
import { isPaused } from '../../domain/pauses';
import { useToday } from '../../queries/time';
import { ChildRow } from './ChildRow';
import { PauseContent } from './PauseContent';
import { useChildStatusActions } from './useChildStatusActions';

/** The children who are not archived, with the controls that pause and resume one or all of them. */
export function ActiveChildren({ profiles }: { profiles: Child[] }) {
  const today = useToday();
  const { resumeChildren } = useChildStatusActions();
  const [pauseTarget, setPauseTarget] = useState<Child | 'everyone' | null>(null);
  const pausedChildren = profiles.filter((child) => isPaused(child, today));

  const renderChild = (child: Child) =>
    isPaused(child, today) ? (
      <ChildRow key={child.id} child={child} actionLabel="Resume" onAction={() => resumeChildren([child])} />
    ) : (
      <ChildRow key={child.id} child={child} actionLabel="Pause" onAction={() => setPauseTarget(child)} />
    );

  return (
    <>
      <RowCard>{profiles.map(renderChild)}</RowCard>
      {profiles.length > 1 && (
        <RowCard>
          <ListRow
            hasChevron
            title="Pause everyone"
            subtitle="For a family holiday"
            leading={<ControlIconTile icon="pause" hue="blue" size={44} />}
            onPress={() => setPauseTarget('everyone')}
          />
          {pausedChildren.length > 1 && (
            <ListRow
              title="Resume everyone"
              subtitle="Brings tasks back today"
              leading={<ControlIconTile icon="play" hue="green" size={44} />}
              onPress={() => resumeChildren(pausedChildren)}
            />
          )}
        </RowCard>
      )}
      {pauseTarget && (
        <SheetFrame onClose={() => setPauseTarget(null)}>
          {pauseTarget === 'everyone' ? (
            <PauseContent name="everyone" childIds={profiles.map(({ id }) => id)} />
          ) : (
            <PauseContent name={pauseTarget.name} childIds={[pauseTarget.id]} />
          )}
        </SheetFrame>
      )}
    </>
  );
}
