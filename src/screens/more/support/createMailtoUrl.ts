type MailDraft = { recipient: string; subject: string; body: string };

/** RFC 6068: a space is `%20`, not the `+` of `URLSearchParams`, and a line break is CRLF. */
export const createMailtoUrl = ({ recipient, subject, body }: MailDraft): string => {
  const encodedRecipient = recipient.split("@").map(encodeURIComponent).join("@");
  const encodedBody = encodeURIComponent(body.replaceAll("\n", "\r\n"));
  return `mailto:${encodedRecipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
};
