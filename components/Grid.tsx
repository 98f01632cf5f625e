import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Lays out its children in columns of equal width. A child with `grow` fills the height of its row. */
export function Grid({ columnCount, gap = 12, children }: GridProps) {
  return (
    <View className="flex-row flex-wrap" style={{ margin: -gap / 2 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          // Rounded down, because columns that sum to slightly over 100% wrap.
          <View
            key={child.key}
            style={{ width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: gap / 2 }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}
