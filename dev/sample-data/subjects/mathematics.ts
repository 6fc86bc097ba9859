import type {SampleSubject} from '../types';

export const MATHEMATICS: SampleSubject = {
  name: 'Mathematics',
  colorKey: 'blue',
  iconKey: 'mathematics',
  notes: [
    {
      title: 'Mock paper 1',
      daysSinceStudied: 0,
      correctCounts: [0, 0, 2, 3, 5, 6, 7],
      questions: [
        {
          number: 4,
          text: 'The diagram shows a right-angled triangle. Work out the length x.',
          answer: '13 cm',
          options: ['11 cm', '13 cm', '15 cm', '17 cm'],
          figure: 'triangle',
        },
        {number: 6, text: 'Solve 5x − 7 = 2x + 11.', answer: '6'},
        {
          number: 9,
          text: 'A coat costs £68 after a 15% discount. What was its original price, in pounds?',
          answer: '80',
        },
        {
          number: 11,
          text: 'Two fair dice are rolled. What is the probability that their total is 7?',
          answer: '1/6',
          options: ['1/12', '1/9', '1/6', '7/36'],
        },
        {
          number: 14,
          text: 'Work out the size, in degrees, of each interior angle of a regular octagon.',
          answer: '135',
        },
        {
          number: 17,
          text: 'Find the gradient of the line through (1, 4) and (5, 16).',
          answer: '3',
        },
        {number: 2, text: 'Find the highest common factor of 84 and 126.', answer: '42'},
      ],
    },
    {
      title: 'Quadratics',
      daysSinceStudied: 1,
      correctCounts: [1, 2, 4, 7, 7],
      questions: [
        {number: 1, text: 'Find the positive solution of x² − 2x − 15 = 0.', answer: '5'},
        {
          number: 3,
          text: 'Which point is the vertex of y = (x − 3)² + 4?',
          answer: '(3, 4)',
          options: ['(−3, 4)', '(3, −4)', '(3, 4)', '(4, 3)'],
        },
        {number: 5, text: 'Calculate the discriminant of 2x² + 3x − 2.', answer: '25'},
        {
          number: 8,
          text: 'For which value of k has x² + 6x + k = 0 exactly one solution?',
          answer: '9',
        },
        {number: 10, text: 'What is the sum of the roots of x² − 7x + 10 = 0?', answer: '7'},
      ],
    },
    {
      title: 'Trigonometry homework',
      daysSinceStudied: 6,
      correctCounts: [3, 7, 7, 8],
      questions: [
        {number: 2, text: 'Write down the exact value of sin 30°.', answer: '1/2'},
        {
          number: 5,
          text: 'For which acute angle θ is tan θ = 1?',
          answer: '45°',
          options: ['30°', '45°', '60°', '75°'],
        },
        {
          number: 7,
          text: 'A 10 m ladder makes an angle of 60° with the ground. How many metres is its foot from the wall?',
          answer: '5',
        },
        {number: 9, text: 'Simplify sin²θ + cos²θ.', answer: '1'},
      ],
    },
    {
      title: 'Sequences and series',
      daysSinceStudied: 9,
      correctCounts: [7, 7, 7],
      questions: [
        {number: 3, text: 'Find the 20th term of the sequence 4, 7, 10, 13, …', answer: '61'},
        {
          number: 6,
          text: 'What is the common ratio of the sequence 81, 27, 9, 3, …?',
          answer: '1/3',
        },
        {number: 12, text: 'Find the sum of the first 50 positive integers.', answer: '1275'},
      ],
    },
  ],
};
