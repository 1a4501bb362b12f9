export const STAMP_CODE_LENGTH = 6;
export const REWARD_CODE_LENGTH = 8;

const STAMP_LINK_PREFIX = 'fernfork://stamp?';
const REWARD_LINK_PREFIX = 'fernfork://reward?';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export interface StampLink {
  venueId: string;
  nonce: string;
}

/** Checks only the length. The server reads case and look-alike characters. */
export function hasCodeLength(typedCode: string, length: number): boolean {
  return typedCode.replace(/[\s\-‐–—]/g, '').length === length;
}

/** "K7M2QX" becomes "K7M 2QX", which is easier to read aloud. */
export function formatCode(code: string): string {
  return `${code.slice(0, code.length / 2)} ${code.slice(code.length / 2)}`;
}

export function buildStampLink({ venueId, nonce }: StampLink): string {
  return `${STAMP_LINK_PREFIX}venueId=${venueId}&nonce=${nonce}`;
}

export function buildRewardLink(rewardCode: string): string {
  return `${REWARD_LINK_PREFIX}code=${rewardCode}`;
}

function readLinkParameter(text: string, prefix: string, name: string): string {
  if (!text.startsWith(prefix)) return '';
  return new URLSearchParams(text.slice(prefix.length)).get(name) ?? '';
}

/** Returns null for any text other than a well-formed stamp link. */
export function parseStampLink(text: string): StampLink | null {
  const venueId = readLinkParameter(text, STAMP_LINK_PREFIX, 'venueId');
  const nonce = readLinkParameter(text, STAMP_LINK_PREFIX, 'nonce');
  return UUID_PATTERN.test(venueId) && nonce.length === STAMP_CODE_LENGTH
    ? { venueId, nonce }
    : null;
}

/** Returns the reward code, or null for any text other than a well-formed reward link. */
export function parseRewardLink(text: string): string | null {
  const rewardCode = readLinkParameter(text, REWARD_LINK_PREFIX, 'code');
  return rewardCode.length === REWARD_CODE_LENGTH ? rewardCode : null;
}
