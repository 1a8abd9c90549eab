import { useServices } from '../../../services/ServicesContext';
import { TileButton } from './TileButton';

export function ReadAloudButton({ title, text }: { title: string; text: string }) {
  const { speakText } = useServices();
  return (
    <TileButton
      icon="volume-high"
      accessibilityLabel={`Read aloud: ${title}`}
      onPress={() => speakText(text)}
    />
  );
}
