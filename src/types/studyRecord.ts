import type {Day, Subject} from './entities';

export interface AttemptCounts {
  correctCount: number;
  missedCount: number;
}

export interface DayTotal extends AttemptCounts {
  day: Day;
}

export interface NoteTotal extends AttemptCounts {
  /** Null for the one total that combines the attempts of all deleted notes. */
  note: {id: string; title: string; subject: Pick<Subject, 'name' | 'colorKey' | 'iconKey'>} | null;
}

/** Both ends are included. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}
