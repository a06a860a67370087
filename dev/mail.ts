/** One line of the local SMTP inbox, `inbox.jsonl`. */
export interface Mail {
  to: string;
  subject: string;
  body: string;
}

export function parseJsonLines<Line>(text: string): Line[] {
  // The text after the last newline is empty, or a line that is still being written.
  return text
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line));
}

export function findCode(mail: Mail): string | undefined {
  return mail.body.match(/(?<![\w-])\d{6}(?![\w-])/)?.[0];
}
