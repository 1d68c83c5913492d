import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from '../../domain/privacyNotice.ts';

const sectionsHtml = PRIVACY_SECTIONS.map(
  ({ id, title, paragraphs }) =>
    `<section id="${id}"><h2>${title}</h2>${paragraphs.map((text) => `<p>${text}</p>`).join('')}</section>`,
).join('\n');

/** Self-contained, so that opening it sends no further request. `contactEmail` holds no angle bracket or quote. */
export const renderPrivacyPage = (contactEmail: string): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy at Tendfold</title>
<link rel="icon" href="data:,">
<style>
  body { margin: 0; background: #f5f7fc; color: #1a1c26; font: 16px/1.5 'Noto Sans', system-ui, sans-serif; }
  main { max-width: 40rem; margin: auto; padding: 24px 18px; }
  header, section { margin-bottom: 12px; padding: 18px; border-radius: 18px; }
  header { background: #e3eaff; }
  section { border: 1px solid #e6e9f2; background: #fff; }
  h1 { margin: 0; font-size: 26px; line-height: 1.3; }
  h2 { margin: 0; font-size: 18px; }
  p { margin: 8px 0 0; }
  a { color: #4560cf; overflow-wrap: anywhere; }
  section p { color: #5f6475; }
</style>
</head>
<body>
<main>
<header><h1>Privacy at Tendfold</h1><p>${PRIVACY_SUMMARY}</p></header>
${sectionsHtml}
<section id="contact"><h2>Contact</h2><p>For a question or request about your data, write to <a href="mailto:${contactEmail}">${contactEmail}</a>.</p></section>
</main>
</body>
</html>
`;
