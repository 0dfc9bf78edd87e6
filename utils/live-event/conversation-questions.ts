import type { IconName } from '@/constants/icons';
import type { ScoreCategory } from '@/server/src/shared/compatibility-score';
import type { Conflict } from '@/server/src/shared/conflicts';

type QuestionList = readonly [string, ...string[]];

export const CATEGORY_QUESTIONS: Record<ScoreCategory, QuestionList> = {
  sleep: [
    'What does 11 PM on a weeknight sound like at your place?',
    'When does your alarm go off, and how many times?',
    'What wakes you up, and what can you sleep through?',
  ],
  cleanliness: [
    'How long can a dish sit in the sink before it bothers you?',
    'Chore chart, paid cleaner, or whoever cracks first?',
    'Which chore would you happily take, and which never?',
  ],
  social: [
    'After a long day, do you want a chat or a closed door?',
    'Are you after a new friend, or just a great roommate?',
    'Would you cook together, or keep to separate shelves?',
  ],
  guests: [
    'How much notice do you like before friends come by?',
    'How many nights a week can a partner stay over?',
    'A friend needs the couch for a week. What do you say?',
  ],
  noise: [
    'Speakers or headphones, and until what time?',
    'When do you need the place to be really quiet?',
    'How should someone ask you to turn it down?',
  ],
  smoking: [
    'Where is smoking fine: the stoop, a window, or nowhere?',
    'What’s your rule for guests who smoke or vape?',
  ],
  budget: [
    'What would you pay extra for, and what could you skip?',
    'Should the bigger room cost more, and by how much?',
  ],
  pets: [
    'Have you lived with someone else’s pet? How did it go?',
    'Which animal could you never share a home with?',
  ],
  moveIn: [
    'How far could your date move for the right place?',
    'What’s setting your date: a lease, a job, or nothing yet?',
  ],
};

/** None of these asks either person to give way. */
export const CONFLICT_QUESTIONS: Record<
  Exclude<Conflict, 'dealbreaker'>,
  { icon: IconName; questions: QuestionList }
> = {
  pets: { icon: 'paw', questions: ['Who have you met tonight that would suit the other?'] },
  smoking: { icon: 'leaf', questions: ['What’s the best tip from your search so far?'] },
  rentAboveBudget: {
    icon: 'wallet',
    questions: ['Who do you know that’s looking in the other’s price range?'],
  },
  bothHaveRoom: {
    icon: 'home',
    questions: ['Who do you know that would suit the other’s room?'],
  },
  moveInMismatch: {
    icon: 'key',
    questions: ['Who do you know that’s moving around the other’s dates?'],
  },
  budgetMismatch: {
    icon: 'wallet',
    questions: ['What have you learned about rents that could help the other?'],
  },
};

/** For a pair whose visible fields suggest too few questions. */
export const GENERAL_QUESTIONS: { icon: IconName; topic: string; questions: QuestionList }[] = [
  {
    icon: 'home',
    topic: 'Picture the place',
    questions: [
      'What does a perfect Sunday at home look like?',
      'What did your best roommate ever get right?',
      'What’s the first thing you unpack in a new home?',
    ],
  },
  {
    icon: 'chatbubbles',
    topic: 'Good to know early',
    questions: [
      'When something bugs you, do you text, talk or let it go?',
      'What would your last roommate warn me about?',
      'What’s your one house rule that isn’t up for debate?',
    ],
  },
];
