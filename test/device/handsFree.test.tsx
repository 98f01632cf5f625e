import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { HandsFreeSection } from '@/app/settings/HandsFreeSection';
import { ExactAlarmNotice } from '@/components/ExactAlarmNotice';
import { ViewportProvider } from '@/components/ViewportProvider';
import { ServicesContext } from '@/hooks/useServices';
import { StoresContext } from '@/hooks/useStores';
import { createStores } from '@/stores/createStores';

import { createFakeServices, flushPromises } from '../fakes/createFakeServices';

async function renderElement(element, services = createFakeServices()) {
  render(
    <ServicesContext value={services}>
      <StoresContext value={createStores(services)}>
        <ViewportProvider>{element}</ViewportProvider>
      </StoresContext>
    </ServicesContext>,
  );
  await act(flushPromises);
}

test("the hands-free section gives the voice phrase, and iPhone's limits only there", async () => {
  await renderElement(<HandsFreeSection />);
  expect(screen.getByText(/next step in Meniscus/i)).toBeOnTheScreen();
  expect(screen.queryAllByText(/Unlock to use|Silent mode/)).toHaveLength(Platform.OS === 'ios' ? 2 : 0);
});

test('the exact-alarm warning opens the setting, and goes once it is allowed', async () => {
  const exactAlarms = { isAllowed: jest.fn(() => false), openSettings: jest.fn() };
  const services = createFakeServices({ exactAlarms });
  await renderElement(<ExactAlarmNotice />, services);
  fireEvent.press(screen.getByRole('button', { name: 'Allow alarms' }));
  expect(exactAlarms.openSettings).toHaveBeenCalledTimes(1);

  exactAlarms.isAllowed.mockReturnValue(true);
  act(() => services.lifecycle.setForeground(true));
  expect(screen.queryByText('Timers may ring late')).toBeNull();
});
