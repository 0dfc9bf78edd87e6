/** What the form and the API say when a profile field has no usable value. */
export const MISSING_ANSWER_MESSAGES = {
  role: 'Choose whether you need or have a room.',
  birthYear: 'Enter the year you were born, like 1998.',
  sleep: 'Choose your sleep schedule.',
  smoking: 'Choose whether you smoke.',
  roomRent: 'Enter the monthly rent for your room.',
  roomAvailable: 'Choose the date your room is available.',
  acceptsTerms: 'Accept the terms to continue.',
};
