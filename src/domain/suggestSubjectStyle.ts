import {SUBJECT_COLOR_KEYS, type SubjectColorKey, type SubjectIconKey} from '../types/entities';

// The first match wins, so "Art history" is art and "Computer science" is computing.
const ICON_PATTERNS: [SubjectIconKey, RegExp][] = [
  ['mathematics', /math|algebra|calculus|geometry|statistic|수학|数学|數學/i],
  ['computing', /comput|program|coding|informat|정보|信息|情報/i],
  ['medicine', /medic|anatom|nurs|pharma|의학|医学/i],
  ['psychology', /psych|philosoph|심리|心理/i],
  ['biology', /\bbio|genetic|생물|생명|生物/i],
  ['physics', /physics|mechanic|electr|물리|物理/i],
  ['economics', /econom|business|account|financ|경제|经济|経済/i],
  ['law', /\blaw|legal|politic|civic|법학|政治/i],
  ['geography', /geo|earth|지리|지구|地理/i],
  ['art', /\barts?\b|design|미술|美术|美術/i],
  ['music', /music|음악|音乐|音楽/i],
  ['history', /histor|역사|한국사|세계사|历史|歴史/i],
  ['chemistry', /chem|science|화학|과학|化学|科学/i],
  [
    'language',
    /language|english|french|spanish|german|korean|chinese|japanese|latin|영어|국어|语|語/i,
  ],
];

export function suggestIconKey(subjectName: string): SubjectIconKey {
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(subjectName))?.[0] ?? 'book';
}

/** Returns the first of the least used colors. */
export function suggestColorKey(subjects: readonly {colorKey: SubjectColorKey}[]): SubjectColorKey {
  const countUses = (key: SubjectColorKey) => subjects.filter(item => item.colorKey === key).length;
  return SUBJECT_COLOR_KEYS.reduce((best, key) => (countUses(key) < countUses(best) ? key : best));
}
