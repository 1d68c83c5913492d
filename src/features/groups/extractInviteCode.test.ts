import { extractInviteCode } from './extractInviteCode';

test.each([
  ['Open the app and enter ABCD-2345. The code expires on 17 January.', 'ABCD-2345'],
  ['Join PAWS-2345 on Tendfold and enter WXYZ-6789.', 'WXYZ-6789'],
  ['abcd 23', 'abcd 23'],
])('%j gives %j', (text, expectedCode) => {
  expect(extractInviteCode(text)).toBe(expectedCode);
});
