export const PRIVACY_SUMMARY = 'No ads. No tracking. Your records are shared only with people you invite.';

/** Shown in the app and on the server's privacy page. The text is inserted into HTML, so it holds no `<` or `&`. */
export const PRIVACY_SECTIONS = [
  {
    id: 'stored-data',
    title: 'What is stored',
    paragraphs: [
      'Your e-mail address, name, time zone and settings, and the records, photos and documents that your groups add. Location details are removed from photos.',
      'Your phone keeps a copy of your groups so that they work without signal. Signing out removes it.',
    ],
  },
  {
    id: 'access',
    title: 'Who can see it',
    paragraphs: [
      "Only members of a group can see its records. The owner can see members' e-mail addresses, and coordinators can see those of volunteers.",
      'Anyone who has your calendar link can see that schedule. You can replace the link at any time.',
    ],
  },
  {
    id: 'tracking',
    title: 'No ads or tracking',
    paragraphs: [
      'The app talks only to the Tendfold server. It has no advertising, analytics or crash reporting service, and logs hold nothing from your records.',
    ],
  },
  {
    id: 'assistant',
    title: 'The assistant',
    paragraphs: [
      'If you agree to it, your question and the related records from that group, including notes and members’ names, are sent to a language model. E-mail addresses and notes about volunteers are never sent.',
    ],
  },
  {
    id: 'delete-account',
    title: 'Deleting your account',
    paragraphs: [
      'In the app, open Settings (or Account, if you are in no group), choose Delete account and type DELETE. If you own a group, transfer or delete it first. If you no longer have the app, install it on any phone and sign in with your e-mail address.',
      'Your name, e-mail address, memberships, upcoming shifts, assistant questions and any notes about you are deleted at once. Care and records that you added stay with the group, marked "Former member".',
      'Your other phones remove their copy when they next connect, and any changes that they had not sent 180 days later.',
      'Deleting a group deletes all of its records, photos and documents.',
    ],
  },
] as const;
