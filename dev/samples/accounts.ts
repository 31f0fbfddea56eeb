export const SAMPLE_ACCOUNTS = [
  {
    email: 'ines@example.com',
    description: 'A regular with a diary and friends',
  },
  {email: 'editor@example.com', description: 'A catalogue editor'},
];
