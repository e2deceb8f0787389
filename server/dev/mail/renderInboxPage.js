import { html } from 'hono/html';

function renderMail({ to, subject, text, code, receivedAt }) {
  return html`<article>
    <small>To ${to} at ${receivedAt.toLocaleTimeString()}</small>
    <h2>${subject}</h2>
    ${code && html`<code>${code}</code>`}
    <pre>${text}</pre>
  </article>`;
}

/**
 * @param {import('./startInbox.js').InboxMail[]} mails Oldest first.
 * @returns {string}
 */
export function renderInboxPage(mails) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="refresh" content="5" />
        <title>Sorotta development inbox</title>
        <style>
          :root {
            color-scheme: light dark;
            font:
              16px/1.5 system-ui,
              sans-serif;
          }
          body {
            max-width: 40rem;
            margin: 2rem auto;
            padding: 0 1rem;
          }
          article {
            border-top: 1px solid #8886;
            padding: 1rem 0;
          }
          h2 {
            font-size: 1rem;
            margin: 0;
          }
          code {
            font-size: 2rem;
            user-select: all;
          }
          pre {
            font: inherit;
            margin: 0.5rem 0 0;
            white-space: pre-wrap;
          }
        </style>
      </head>
      <body>
        <h1>Sorotta development inbox</h1>
        ${mails.length > 0 ? mails.toReversed().map(renderMail) : 'No mail yet. Ask for a sign-in code in the app.'}
      </body>
    </html>`;
}
