import type {Timestamp} from '../types/entities';

export interface Clock {
  getTime(): Timestamp;
}
