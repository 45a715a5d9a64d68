export interface PasswordLink {
  purpose: 'invitation' | 'reset';
  token: string;
}

const LINK_PATTERN = /\/(invitation|reset-password)\/?#token=([\w.~-]+)/;

/** Reads an e-mailed link. The token is in the fragment, which no server receives or logs. */
export function parsePasswordLink(url: string | null | undefined): PasswordLink | null {
  const match = url?.match(LINK_PATTERN);
  return match
    ? { purpose: match[1] === 'invitation' ? 'invitation' : 'reset', token: match[2] }
    : null;
}
