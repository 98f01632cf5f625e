import { View } from 'react-native';

import { Text } from '../Text';

function NumberedStep({ stepNumber, text }: { stepNumber: number; text: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-7 w-7 items-center justify-center rounded-full bg-surfaceRaised">
        <Text variant="captionStrong" color="accent" maxScale={1.3}>
          {stepNumber}
        </Text>
      </View>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

/** What to do at the bench, in order. */
export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  return steps.map((text, index) => <NumberedStep key={index} stepNumber={index + 1} text={text} />);
}
