/** The country stands before a colon, so that no language needs an article or a case for it. */
export const en = {
  questions: {
    marriage: (country: string): string =>
      `${country}: in which year did marriage open to same-sex couples nationwide?`,
    decriminalised: (country: string): string =>
      `${country}: in which year did same-sex acts stop being a crime nationwide?`,
    civil_union: (country: string): string =>
      `${country}: in which year did civil unions open to same-sex couples nationwide?`,
  },
  /** Stored challenges refer to a task by its index, so append new ones. */
  tasks: [
    'Which song makes you feel most like yourself?',
    'Name one thing you did this week that you are proud of.',
    'What would you tell yourself at sixteen?',
    'Who made you feel accepted when you needed it?',
    'Describe your perfect Sunday in one sentence.',
    'Which book or film do you wish you had found sooner?',
    'What does chosen family mean to you?',
    'Name a place where you can breathe freely.',
    'What is the best compliment you have ever received?',
    'Which dish would you cook for a new friend?',
    'Name one thing you like about your body.',
    'What small thing could you do today to make someone feel welcome?',
    'Which queer artist deserves a bigger audience?',
    'What is one boundary you are glad you set?',
    'Take a ten-minute break from screens. What did you notice?',
    'What makes someone a good friend?',
    'Which fictional character did you see yourself in first?',
    'Name three things you are grateful for today.',
    'What would you like to learn this year?',
    'Where in your city would you take a visitor first?',
    'What helps you most on a hard day?',
    'Which group or event do you wish existed near you?',
    'What is one thing you do to stay safe when you meet someone new?',
    'Who from queer history would you invite to dinner?',
    'What made you laugh most recently?',
    'Which belief about yourself have you outgrown?',
    'What do you hope is easier for the next generation?',
    'Think of a friend you miss. What would you like to tell them?',
    'What do you wear when you want to feel great?',
    'Write one kind sentence to yourself.',
  ],
};
