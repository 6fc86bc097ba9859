import {format} from 'date-fns/format';

import type {Timestamp} from '../../types/entities';

/** At four UTF-8 bytes each, the name stays within the 255 bytes that file systems allow. */
const MAX_TITLE_CODE_POINT_COUNT = 50;

/** Reserved on some file system, or misread where a path passes through a URI. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#\p{Cc}]/gu;

/** Returns a name such as `Biology - Midterm workbook 2026-01-14.pdf`. */
export function createWorkbookFileName(title: string, time: Timestamp): string {
  const safeTitle = title.replaceAll('·', '-').replace(UNSAFE_CHARACTERS, ' ');
  const shortTitle = [...safeTitle].slice(0, MAX_TITLE_CODE_POINT_COUNT).join('');
  return (
    `${shortTitle} workbook ${format(time, 'yyyy-MM-dd')}.pdf`
      .replace(/\s+/g, ' ')
      // A leading dot would hide the file.
      .replace(/^[ .-]+/, '')
  );
}
