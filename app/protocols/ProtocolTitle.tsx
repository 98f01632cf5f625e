import { Text } from '@/components/Text';

const MAX_LARGE_TITLE_LENGTH = 40;

/** The full title, in smaller type if it is long. */
export function ProtocolTitle({ title }: { title: string }) {
  return (
    <Text role="heading" variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'value'} maxScale={1.4}>
      {title}
    </Text>
  );
}
