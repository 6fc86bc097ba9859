export function inflectNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Returns `count` with its noun in agreement: "1 note", "2 notes". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString('en-GB')} ${inflectNoun(count, singular, plural)}`;
}

export function formatReviewMessage(unmasteredCount: number): string {
  const verb = unmasteredCount === 1 ? 'needs' : 'need';
  return `${formatCount(unmasteredCount, 'question')} still ${verb} review`;
}
