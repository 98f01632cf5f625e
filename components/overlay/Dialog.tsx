import { ScrollView, View, type ViewStyle } from 'react-native';

import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';

const FRAME_STYLE: ViewStyle = {
  marginVertical: 'auto',
  width: '88%',
  maxWidth: 400,
  maxHeight: '86%',
  alignSelf: 'center',
};

export interface DialogAction extends Pick<ButtonProps, 'label' | 'variant'> {
  onPress(): void;
}

interface DialogProps {
  title: string;
  message: string;
  /** Each action closes the dialog before its `onPress` runs. */
  actions: readonly DialogAction[];
  cancelLabel?: string;
  onClose(): void;
}

/** A question that is open while mounted. */
export function Dialog({ title, message, actions, cancelLabel = 'Cancel', onClose }: DialogProps) {
  const runAction = ({ onPress }: DialogAction) => {
    onClose();
    onPress();
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <SlideIn offset={16} style={FRAME_STYLE}>
        <View className="shrink gap-2 rounded-3xl border border-border bg-surface p-5">
          <ScrollView contentContainerClassName="gap-2 pb-3">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          {actions.map((action) => (
            <Button
              key={action.label}
              label={action.label}
              variant={action.variant}
              onPress={() => runAction(action)}
            />
          ))}
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </View>
      </SlideIn>
    </Overlay>
  );
}
