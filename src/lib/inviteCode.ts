const GROUP_LENGTH = 5;

export function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

/** Returns the code at the end of a pasted invitation message, or else `text` unchanged. */
export function extractInviteCode(text: string): string {
  return /\s([0-9A-Z]{5}-[0-9A-Z]{5})\s*$/.exec(text)?.[1] ?? text;
}
