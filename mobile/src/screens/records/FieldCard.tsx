import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard } from 'react-native';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { usePageScrollRef } from '../../components/layout/PageScrollContext';

interface FieldCardProps {
  title: string;
  /** A form field's ref. The form focuses its first invalid field, which scrolls this card into view. */
  fieldRef?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A titled group of choices. It must be a direct child of the page's content. */
export function FieldCard({ title, fieldRef, children }: FieldCardProps) {
  const scrollRef = usePageScrollRef();
  const offsetRef = useRef(0);

  useImperativeHandle(fieldRef, () => ({
    focus: () => {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: offsetRef.current });
    },
  }));

  return (
    <Card onLayout={(event) => (offsetRef.current = event.nativeEvent.layout.y)}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      {children}
    </Card>
  );
}
