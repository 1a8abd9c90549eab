import { useState } from 'react';
import { ControlIconTile } from '../../../components/display/IconTile';
import { ListRow } from '../../../components/layout/ListRow';
import { RowGroup } from '../../../components/layout/RowGroup';
import { useToday } from '../../../queries/time';
import { ChildSheetContent, type ChildActionProps } from '../ChildSheetContent';
import { PauseContent } from '../PauseContent';
import { describePause } from '../pauseText';
import { CorrectionContent } from './CorrectionContent';

export function MoreOptionsContent({ child, onSaved }: ChildActionProps) {
  const pauseText = describePause(child, useToday());
  const [step, setStep] = useState<'menu' | 'pause' | 'correction'>('menu');
  const showMenu = () => setStep('menu');

  if (step === 'pause') return <PauseContent name={child.name} childIds={[child.id]} onBack={showMenu} />;
  if (step === 'correction') return <CorrectionContent child={child} onSaved={onSaved} onBack={showMenu} />;
  return (
    <ChildSheetContent child={child} title="More options">
      <RowGroup>
        <ListRow
          hasChevron
          title={pauseText === null ? 'Pause tasks' : 'Change the pause'}
          subtitle={pauseText ?? 'For a holiday or a sick day'}
          leading={<ControlIconTile icon="pause" hue="blue" size={44} />}
          onPress={() => setStep('pause')}
        />
        <ListRow
          hasChevron
          title="Correct balance"
          subtitle="Set it to any number"
          leading={<ControlIconTile icon="calculator" hue="green" size={44} />}
          onPress={() => setStep('correction')}
        />
      </RowGroup>
    </ChildSheetContent>
  );
}
