export const START_TIME = Date.parse('2027-01-07T13:20:00.000Z');

export function createFakeClock(startTime = START_TIME) {
  let wallTime = startTime;
  let uptime = 0;
  const timeouts = new Set();

  function advanceTo(targetUptime) {
    wallTime += targetUptime - uptime;
    uptime = targetUptime;
  }

  return {
    getTime: () => wallTime,
    setTimeout(callback, delayMs) {
      if (delayMs >= 2 ** 31) throw new RangeError(`delayMs ${delayMs} overflows a 32-bit timeout`);
      const timeout = { callback, dueUptime: uptime + Math.max(delayMs, 0) };
      timeouts.add(timeout);
      return () => timeouts.delete(timeout);
    },
    /** Lets `durationMs` pass, running each timeout that falls due. */
    advanceTime(durationMs) {
      const endUptime = uptime + durationMs;
      for (;;) {
        const [timeout] = [...timeouts].sort((first, second) => first.dueUptime - second.dueUptime);
        if (!timeout || timeout.dueUptime > endUptime) break;
        timeouts.delete(timeout);
        advanceTo(timeout.dueUptime);
        timeout.callback();
      }
      advanceTo(endUptime);
    },
    /** Changes the wall clock without running timeouts, as a suspension or a manual change of time does. */
    shiftTime(offsetMs) {
      wallTime += offsetMs;
    },
  };
}
