import { useWatch } from 'react-hook-form';
import { PinPictures } from '../../../components/display/PinPictures';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { getDisplayMode } from '../../../domain/age';
import { useToday } from '../../../queries/time';
import type { ChildForm } from './childForm';

interface PinPictureGuideProps {
  control: ChildForm['control'];
  birthYear: number;
}

/** Shows a pre-reader's new PIN as the pictures on their PIN pad. */
export function PinPictureGuide({ control, birthYear }: PinPictureGuideProps) {
  const today = useToday();
  const [pin, displayMode] = useWatch({ control, name: ['pin', 'displayMode'] });
  if (pin === '' || getDisplayMode({ birthYear, displayMode }, today) !== 'preReader') return null;

  return (
    <>
      <PinPictures pin={pin} />
      <FieldMessage hint="Their PIN keys have pictures. Teach them these, in this order." />
    </>
  );
}
