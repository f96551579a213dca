import { INBOX_URL } from './environment';
import { requestJson } from './http';

interface MailMessage {
  recipient: string;
  subject: string;
  body: string;
  signInCode: string | null;
}

/** Returns the mail sent to `email`, newest first. */
export function listMail(email: string): Promise<MailMessage[]> {
  return requestJson('GET', `${INBOX_URL}/messages?recipient=${encodeURIComponent(email.trim())}`);
}

export async function readSignInCode(email: string): Promise<string> {
  const messages = await listMail(email);
  const code = messages.find((message) => message.signInCode)?.signInCode;
  if (!code) {
    throw new Error(`The inbox has no sign-in code for ${email}`);
  }
  return code;
}
