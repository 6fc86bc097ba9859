import type {ExamPage} from './drawing/drawExamPhoto';

export const EXAM_PAGES: ExamPage[] = [
  {
    title: 'Mathematics paper',
    paperColor: '#E9E2CF',
    rotationDegrees: -1,
    questions: [
      {
        number: 1,
        text: 'A train travels 180 km in 2.5 hours. Work out its average speed in km/h.',
        answer: '72',
      },
      {
        number: 2,
        text: 'The diagram shows a right-angled triangle. What is its area?',
        figure: 'triangle',
        options: ['60 cm²', '30 cm²', '17 cm²', '65 cm²'],
        answer: '30 cm²',
      },
      {
        number: 3,
        text: 'The mean of five numbers is 8. Four of them are 3, 7, 9 and 10. Find the fifth number.',
        answer: '11',
      },
      {
        number: 4,
        text: 'Share £96 in the ratio 5 : 3. How many pounds is the larger share?',
        answer: '60',
      },
    ],
  },
  {
    title: 'Biology paper',
    paperColor: '#DDE0E2',
    rotationDegrees: 1.2,
    questions: [
      {
        number: 8,
        text: 'The graph shows the activity of an enzyme. What does point X mark?',
        figure: 'enzymeGraph',
        options: [
          'The activation energy',
          'The boiling point',
          'The optimum temperature',
          'The end of the reaction',
        ],
        answer: 'The optimum temperature',
      },
      {
        number: 9,
        text: 'One cell divides by mitosis every 20 minutes. How many cells are there after 2 hours?',
        answer: '64',
      },
      {
        number: 10,
        text: 'A heart beats 19 times in 15 seconds. Calculate its rate in beats per minute.',
        answer: '76',
      },
    ],
  },
  {
    title: 'Physics paper',
    paperColor: '#E6D7B8',
    rotationDegrees: 0.4,
    questions: [
      {
        number: 14,
        text: 'A current of 3 A flows through a 4 Ω resistor. What is the potential difference across it?',
        options: ['0.75 V', '7 V', '12 V', '36 V'],
        answer: '12 V',
      },
      {
        number: 15,
        text: 'A force of 18 N acts on a mass of 6 kg. Calculate the acceleration in m/s².',
        answer: '3',
      },
      {
        number: 16,
        text: 'Which of these quantities is a vector?',
        options: ['Speed', 'Mass', 'Energy', 'Momentum'],
        answer: 'Momentum',
      },
    ],
  },
];
