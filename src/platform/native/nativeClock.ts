import type {Clock} from '../Clock';

export const nativeClock: Clock = {getTime: () => Date.now()};
