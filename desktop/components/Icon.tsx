import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { clsx } from 'clsx';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  className?: string;
}

/** A decorative icon. Its glyph is generated content, so that it is never selected or copied with text. */
export function Icon({ name, size = 20, className }: IconProps) {
  return (
    <span
      aria-hidden
      data-glyph={String.fromCodePoint(glyphMap[name])}
      className={clsx(
        'font-icon shrink-0 font-normal leading-none before:content-[attr(data-glyph)]',
        className,
      )}
      style={{ fontSize: size }}
    />
  );
}
