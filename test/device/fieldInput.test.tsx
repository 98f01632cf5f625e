import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { QuantityField } from '@/components/form/QuantityField';
import { FormContext } from '@/hooks/useForm';
import { EXTRA_PERCENT_FIELD } from '@/lib/form/sharedFields';
import { createFormStore } from '@/stores/form/formStore';
import { createDraftInputSource } from '@/stores/form/inputSource';

import { createFakeServices } from '../fakes/createFakeServices';

afterEach(() => jest.restoreAllMocks());

test.each([true, false])(
  'focus dismisses the system keyboard only on Android and if visible: %s',
  (isVisible) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    const form = createFormStore(
      createDraftInputSource({}),
      () => [EXTRA_PERCENT_FIELD],
      createFakeServices(),
    );
    render(
      <FormContext value={form}>
        <QuantityField field={EXTRA_PERCENT_FIELD} />
      </FormContext>,
    );
    // The dismissal causes the second and third event, which must not cause another dismissal.
    for (const eventName of ['focus', 'blur', 'focus'])
      fireEvent(screen.getByTestId('input-extraPct'), eventName);
    expect(dismissSpy).toHaveBeenCalledTimes(isVisible && Platform.OS === 'android' ? 1 : 0);
    expect(form.getState()).toMatchObject({
      focusedField: EXTRA_PERCENT_FIELD,
      blurredFields: { extraPct: false },
    });
  },
);
