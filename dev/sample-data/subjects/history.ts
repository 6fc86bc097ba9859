import type {SampleSubject} from '../types';

export const HISTORY: SampleSubject = {
  name: 'History',
  colorKey: 'purple',
  iconKey: 'history',
  notes: [
    {
      title: 'The twentieth century',
      daysSinceStudied: 11,
      correctCounts: [7, 7, 7, 8, 9],
      questions: [
        {number: 2, text: 'In which year was the Treaty of Versailles signed?', answer: '1919'},
        {
          number: 5,
          text: 'Which country did Germany invade on 1 September 1939?',
          answer: 'Poland',
          options: ['France', 'Belgium', 'Poland', 'Norway'],
        },
        {
          number: 9,
          text: 'Name the first artificial satellite, launched in 1957.',
          answer: 'Sputnik 1',
        },
        {
          number: 12,
          text: 'On which island did the Soviet Union place missiles in 1962?',
          answer: 'Cuba',
        },
        {number: 15, text: 'In which year did the Berlin Wall fall?', answer: '1989'},
      ],
    },
  ],
};
