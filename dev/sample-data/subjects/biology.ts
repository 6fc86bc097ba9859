import type {SampleSubject} from '../types';

export const BIOLOGY: SampleSubject = {
  name: 'Biology',
  colorKey: 'green',
  iconKey: 'biology',
  notes: [
    {
      title: 'Midterm',
      daysSinceStudied: 0,
      correctCounts: [0, 1, 2, 3, 4, 5, 5, 6, 7, 8],
      questions: [
        {
          number: 7,
          text: 'Which organelle produces most of a cell’s ATP during aerobic respiration?',
          answer: 'Mitochondrion',
          options: ['Ribosome', 'Mitochondrion', 'Golgi apparatus', 'Lysosome'],
        },
        {
          number: 12,
          text: 'A cell with 24 chromosomes completes meiosis. How many chromosomes does each gamete hold?',
          answer: '12',
        },
        {
          number: 15,
          text: 'The graph shows the activity of an enzyme. Why does the rate fall after point X?',
          answer: 'The enzyme is denatured',
          options: [
            'The substrate runs out',
            'The enzyme is used up',
            'The enzyme is denatured',
            'Collisions become rarer',
          ],
          figure: 'enzymeGraph',
        },
        {
          number: 18,
          text: 'Two heterozygous pea plants (Tt) are crossed. What fraction of the offspring is short?',
          answer: '1/4',
        },
        {
          number: 21,
          text: 'Name the tissue that carries sucrose from the leaves to the roots.',
          answer: 'Phloem',
        },
        {
          number: 22,
          text: 'Which blood vessel carries oxygenated blood to the heart?',
          answer: 'Pulmonary vein',
          options: ['Aorta', 'Vena cava', 'Pulmonary artery', 'Pulmonary vein'],
        },
        {
          number: 25,
          text: 'Which hormone lowers the concentration of glucose in the blood?',
          answer: 'Insulin',
        },
        {
          number: 28,
          text: 'A cell 0.05 mm long appears 20 mm long in a micrograph. Calculate the magnification.',
          answer: '400',
        },
        {
          number: 3,
          text: 'Name the process by which water crosses a selectively permeable membrane.',
          answer: 'Osmosis',
        },
        {number: 5, text: 'Which gas is released during photosynthesis?', answer: 'Oxygen'},
      ],
    },
    {
      title: 'Workbook, chapter 4',
      daysSinceStudied: 4,
      correctCounts: [1, 3, 4, 7, 7],
      questions: [
        {
          number: 2,
          text: 'Which enzyme in saliva begins the digestion of starch?',
          answer: 'Amylase',
        },
        {
          number: 4,
          text: 'Where is bile stored before it enters the small intestine?',
          answer: 'Gall bladder',
          options: ['Liver', 'Pancreas', 'Gall bladder', 'Stomach'],
        },
        {
          number: 9,
          text: 'Name the finger-like projections that increase the surface area of the ileum.',
          answer: 'Villi',
        },
        {
          number: 10,
          text: 'Proteins are broken down into which smaller molecules?',
          answer: 'Amino acids',
        },
        {
          number: 13,
          text: 'Which reagent turns blue-black in the presence of starch?',
          answer: 'Iodine',
        },
      ],
    },
    {
      title: 'Genetics quiz',
      daysSinceStudied: 13,
      correctCounts: [7, 7, 8, 9],
      questions: [
        {
          number: 1,
          text: 'Which base pairs with adenine in DNA?',
          answer: 'Thymine',
          options: ['Thymine', 'Guanine', 'Cytosine', 'Uracil'],
        },
        {number: 4, text: 'What is the term for an alternative form of a gene?', answer: 'Allele'},
        {number: 6, text: 'How many bases code for one amino acid?', answer: '3'},
        {
          number: 8,
          text: 'What word describes an organism with two identical alleles of a gene?',
          answer: 'Homozygous',
        },
      ],
    },
  ],
};
