import type {Clock} from '../../src/platform/Clock';
import type {Timestamp} from '../../src/types/entities';
import type {DeviceState} from './DeviceState';

export interface FakeClock extends Clock {
  setTime(time: Timestamp | Date): void;
  advanceTime(milliseconds: number): void;
}

/** Reports `getBaseTime()` plus the device's offset. A constant base time stops the clock. */
export function createFakeClock(device: DeviceState, getBaseTime: () => Timestamp): FakeClock {
  return {
    getTime: () => getBaseTime() + device.clockOffsetMilliseconds,
    setTime(time) {
      device.clockOffsetMilliseconds = Number(time) - getBaseTime();
    },
    advanceTime(milliseconds) {
      device.clockOffsetMilliseconds += milliseconds;
    },
  };
}
