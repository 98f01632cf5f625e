import { clsx } from 'clsx';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormSelector } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useTextScale, useViewport } from '@/hooks/useViewport';
import { readCountDraft } from '@/lib/calculators/cellCount/countDraft';
import { estimateWidthEm, fitFontSize } from '@/lib/fitFontSize';
import { typography } from '@/lib/theme';

const SCREEN_MARGIN = 16;
const TILE_GAP = 6;
const TILE_PADDING = 4;
const MIN_TILE_WIDTH = 76;
const MAX_TEXT_SCALE = 1.2;
const MIN_FONT_SIZE = 10;

function SquareTile({ index, width, isCurrent }: { index: number; width: number; isCurrent: boolean }) {
  const { cellCounter } = useStores();
  const square = useFormSelector((inputs) => readCountDraft(inputs).squares[index]);
  const maxFontSize = typography.heading.size * Math.min(useTextScale(), MAX_TEXT_SCALE);
  if (!square) return null;
  const { live, dead, isCounted } = square;
  const fontSize = fitFontSize(
    estimateWidthEm(`${live} / ${dead}`),
    width - 2 * TILE_PADDING,
    MIN_FONT_SIZE,
    maxFontSize,
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isCurrent}
      aria-label={`Square ${index + 1}: ${isCounted ? `${live} live, ${dead} dead` : 'not counted'}`}
      className={clsx(
        'h-14 items-center justify-center rounded-2xl border',
        isCurrent ? 'border-focus bg-surfaceSelected' : 'border-border bg-surface',
      )}
      style={{ width }}
      onPress={() => cellCounter.selectSquare(index)}
    >
      <Text
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'text' : 'textMuted'}
        maxScale={MAX_TEXT_SCALE}
      >{`Square ${index + 1}`}</Text>
      <Text color="textMuted" fontSize={fontSize}>
        {isCounted ? (
          <>
            <Text variant="heading" color="success" fontSize={fontSize} isNumeric>
              {live}
            </Text>
            {' / '}
            <Text variant="heading" color="accent" fontSize={fontSize} isNumeric>
              {dead}
            </Text>
          </>
        ) : (
          '–'
        )}
      </Text>
    </Touchable>
  );
}

/** The tally of each square. A tap goes to that square, and the current one is kept in view. */
export function SquareStrip() {
  const scrollRef = useRef<ScrollView>(null);
  const squareCount = useFormSelector((inputs) => readCountDraft(inputs).squares.length);
  const currentIndex = useFormSelector((inputs) => readCountDraft(inputs).currentIndex);
  const stripWidth = useViewport().width - 2 * SCREEN_MARGIN;
  const tileWidth = Math.max(MIN_TILE_WIDTH, (stripWidth + TILE_GAP) / squareCount - TILE_GAP);
  const maxOffset = squareCount * (tileWidth + TILE_GAP) - TILE_GAP - stripWidth;
  const centeredOffset = currentIndex * (tileWidth + TILE_GAP) - (stripWidth - tileWidth) / 2;
  const offset = Math.max(0, Math.min(centeredOffset, maxOffset));
  useEffect(() => scrollRef.current?.scrollTo({ x: offset, animated: false }), [offset, currentIndex]);
  return (
    <View role="radiogroup" aria-label="Current square">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{ gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN }}
      >
        {Array.from({ length: squareCount }, (_, index) => (
          <SquareTile key={index} index={index} width={tileWidth} isCurrent={index === currentIndex} />
        ))}
      </ScrollView>
    </View>
  );
}
