import { ChildHomeNavigator } from '../../navigation/ChildHomeNavigator';
import type { ChildModeScreenProps } from '../../navigation/types';

export function HandOverScreen({ navigation, route }: ChildModeScreenProps<'HandOver'>) {
  const openParentPin = () => navigation.navigate('ParentPin', { status: 'handOver' });
  return (
    <ChildHomeNavigator
      childId={route.params.childId}
      exitAction={{ label: 'Parents', icon: 'lock-closed', onPress: openParentPin }}
    />
  );
}
