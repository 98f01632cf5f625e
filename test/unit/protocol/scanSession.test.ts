import { createScanSession } from '@/stores/runs/createScanSession';

import { createFakeServices } from '../../fakes/createFakeServices';
import { createPayloadJson, encodeWithZlib } from './payloads';

const PARTS = encodeWithZlib(createPayloadJson(), 3);

function createScanner() {
  const services = createFakeServices();
  const showToast = jest.fn();
  const session = createScanSession({ services, settings: { playHaptic: jest.fn() }, toasts: { showToast } });
  /** Holds each code in view for one second, at ten detections a second. */
  function showCodes(texts) {
    for (const text of texts.flatMap((code) => Array(10).fill(code))) {
      session.receiveCode(text);
      services.clock.advanceTime(100);
    }
  }
  return { session, showToast, showCodes, clock: services.clock };
}

test('a bad code is reported once, and again only after it has been out of view', () => {
  const { showCodes, showToast, clock } = createScanner();
  showCodes(Array(30).fill(['Box 14', PARTS[0]]).flat());
  expect(showToast.mock.calls).toEqual([[{ message: 'This is not a Meniscus protocol', tone: 'error' }]]);
  clock.advanceTime(10_000);
  showCodes(['Box 14']);
  expect(showToast).toHaveBeenCalledTimes(2);
});

test('a bad code keeps the progress, and the first complete protocol is final', () => {
  const { session, showCodes } = createScanner();
  showCodes([PARTS[0], PARTS[2], 'Box 14']);
  expect(session.getState().progress.missingPartNumbers).toEqual([2]);
  showCodes([PARTS[1], createPayloadJson({ title: 'Later' })]);
  expect(session.getState().protocol.title).toBe('Title');
});

test('cycling parts of an invalid protocol are reported once', () => {
  const { session, showCodes, showToast } = createScanner();
  showCodes(
    Array(5)
      .fill(encodeWithZlib(createPayloadJson({ title: '' }), 3))
      .flat(),
  );
  expect(showToast.mock.calls).toEqual([[{ message: 'This protocol has no title', tone: 'error' }]]);
  expect(session.getState()).toEqual({ progress: null, protocol: null });
});
