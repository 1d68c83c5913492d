import { matchesConfirmationText } from './confirmationText';

test.each([
  ['hill farm ', 'Hill Farm', true],
  ['Zoe’s pets', "Zoë's pets 🐐", true],
  ['🐐', '🐐', true],
  ['Hill', 'Hill Farm', false],
  ['', 'Home', false],
  ['', '🐐', false],
])('%j confirms %j: %s', (typedText, expectedText, isMatch) => {
  expect(matchesConfirmationText(typedText, expectedText)).toBe(isMatch);
});
