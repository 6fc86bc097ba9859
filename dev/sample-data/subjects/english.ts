import type {SampleSubject} from '../types';

export const ENGLISH: SampleSubject = {
  name: 'English',
  colorKey: 'orange',
  iconKey: 'language',
  notes: [
    {
      title: 'Grammar test',
      daysSinceStudied: 2,
      correctCounts: [2, 5, 7, 7, 8],
      questions: [
        {
          number: 8,
          text: 'If she ______ earlier, she would have caught the train.',
          answer: 'had left',
          options: ['left', 'has left', 'had left', 'would leave'],
        },
        {
          number: 11,
          text: 'Write the past participle of the verb “to forbid”.',
          answer: 'forbidden',
        },
        {
          number: 14,
          text: 'Neither of the answers ______ correct.',
          answer: 'is',
          options: ['is', 'are', 'were', 'have been'],
        },
        {number: 16, text: 'Write the plural of “criterion”.', answer: 'criteria'},
        {
          number: 19,
          text: 'Complete the sentence with one word: He was accused ______ copying the essay.',
          answer: 'of',
        },
      ],
    },
    {
      title: 'Poetry terms',
      daysSinceStudied: 7,
      correctCounts: [4, 7, 7],
      questions: [
        {
          number: 1,
          text: 'What is the term for a sentence that runs on past the end of a line of verse?',
          answer: 'Enjambment',
        },
        {
          number: 3,
          text: '“The kettle grumbled on the stove.” Which device is used here?',
          answer: 'Personification',
          options: ['Simile', 'Personification', 'Hyperbole', 'Oxymoron'],
        },
        {number: 6, text: 'How many lines has a sonnet?', answer: '14'},
      ],
    },
  ],
};
