/** The words for the values 1 to 5 of each scale. */
export const SCALE_VALUE_LABELS = {
  cleanliness: ['Very relaxed', 'Easygoing', 'Fairly tidy', 'Tidy', 'Spotless'],
  social: ['Keeps to self', 'Likes space', 'Fairly social', 'Sociable', 'Very sociable'],
  guests: ['Rare guests', 'Few guests', 'Some guests', 'Often hosts', 'Loves hosting'],
  noise: ['Very quiet', 'Quiet', 'Some noise', 'Lively', 'Very lively'],
};

/** Each completes "A bit …" and "Much …" for a value below or above the viewer's. */
export const SCALE_COMPARATIVES = {
  cleanliness: { lower: 'less tidy', higher: 'tidier' },
  social: { lower: 'less social', higher: 'more social' },
  guests: { lower: 'less often', higher: 'more often' },
  noise: { lower: 'quieter', higher: 'livelier' },
};
