export const TEST_EMAIL_DOMAIN = 'tendfold.test';

/** Fictional people. Each can sign in with one tap from the dev entry point. */
export const TEST_LOGINS = [
  { name: 'Alex', description: 'Owner of all three groups' },
  { name: 'Sam', description: 'Editor at Home and Hill Farm' },
  { name: 'Jo', description: 'Viewer at Home and Hill Farm' },
  { name: 'Priya', description: 'Coordinator at the rescue' },
  { name: 'Tom', description: 'Volunteer at the rescue' },
  { name: 'Mei', description: 'Volunteer waiting for approval' },
].map((login) => ({ ...login, email: getTestEmail(login.name) }));

export function getTestEmail(name: string): string {
  return `${name.toLowerCase().replaceAll(' ', '.')}@${TEST_EMAIL_DOMAIN}`;
}
