import { useEffect, useEffectEvent } from 'react';

import { Keypad } from '@/components/form/Keypad';
import { QuantityField } from '@/components/form/QuantityField';
import type { IconName } from '@/components/Icon';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/Text';
import { useDraftForm } from '@/hooks/useDraftForm';
import { FormContext } from '@/hooks/useForm';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/hooks/useStores';
import type { FieldDefinition } from '@/lib/form/field';
import { readField } from '@/lib/form/readField';
import { formatQuantity } from '@/lib/quantity/formatQuantity';
import { createQuantity, type Unit } from '@/lib/quantity/units';

import { ValueRow } from './ValueRow';

interface QuantitySettingProps {
  settingName: 'minPipetteUl' | 'defaultExtraPct';
  /** The unit of the stored number. It must be the base unit and the default unit of `field`. */
  unit: Unit;
  field: FieldDefinition;
  icon: IconName;
  title: string;
  description: string;
}

function QuantitySettingSheet({
  settingName,
  field,
  title,
  description,
  onClose,
}: QuantitySettingProps & { onClose(): void }) {
  const { settings, toasts } = useStores();
  const form = useDraftForm([field], { [field.name]: String(useSettings()[settingName]) }, field);

  /** Saves and closes if the text is valid, and otherwise calls `onInvalid`. */
  const submitValue = (onInvalid: () => void) => {
    const reading = readField(form.source.getInputs(), field);
    if (reading.status !== 'valid') return onInvalid();
    settings.updateSettings({ [settingName]: reading.quantity.value.valueOf() });
    onClose();
  };
  const discardValue = () => {
    toasts.showToast({ message: `${title} was not changed`, tone: 'info' });
    onClose();
  };
  const showError = () => {
    form.focusField(field);
    form.blurField(field);
  };

  // Done, Next and a unit key all leave the only field.
  const handleExit = useEffectEvent(() => submitValue(showError));
  useEffect(() => form.subscribe(({ focusedField }) => focusedField ?? handleExit()), [form]);

  const keypad = (
    <FormContext value={form}>
      <Keypad onDone={form.closeKeypad} />
    </FormContext>
  );
  return (
    <Sheet title={title} footer={keypad} onClose={() => submitValue(discardValue)}>
      <FormContext value={form}>
        <QuantityField field={field} />
      </FormContext>
      <Text variant="caption" color="textMuted" className="px-1">
        {description}
      </Text>
    </Sheet>
  );
}

export function QuantitySettingRow(props: QuantitySettingProps) {
  const { settingName, unit, icon, title } = props;
  const value = formatQuantity(createQuantity(useSettings()[settingName], unit)).text;
  return (
    <ValueRow
      icon={icon}
      title={title}
      value={value}
      renderEditor={(onClose) => <QuantitySettingSheet {...props} onClose={onClose} />}
    />
  );
}
