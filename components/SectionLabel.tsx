import { Text } from './Text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="captionStrong"
      color="textMuted"
      maxScale={1.6}
      className="px-1 pt-1 uppercase tracking-[1px]"
    >
      {children}
    </Text>
  );
}
