export const CONNECTION_LABELS = {
  following: {
    label: 'Following',
    hint: { icon: 'person-add-outline', label: 'You can message once they follow back.' },
    emptyState: {
      title: 'You aren’t following anyone yet',
      message: 'Follow people you’d like to live with, and they’ll show here.',
    },
  },
  followers: {
    label: 'Followers',
    hint: { icon: 'people-outline', label: 'Follow back to start a conversation.' },
    emptyState: {
      title: 'No followers yet',
      message: 'People can follow you from Discover, or after you meet at an event.',
    },
  },
  mutual: {
    label: 'Mutual',
    hint: {
      icon: 'lock-open-outline',
      label: 'You follow each other, so you can message.',
    },
    emptyState: {
      title: 'No mutual follows yet',
      message:
        'When you and someone follow each other, you can message and swap contact details here.',
    },
  },
} as const;
