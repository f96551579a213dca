import type { Role } from '@roostdesk/contracts';
import { jwtDecode } from 'jwt-decode';

interface TokenClaims {
  exp: number;
  role: Role | null;
}

export function isTokenExpired(accessToken: string): boolean {
  return jwtDecode<TokenClaims>(accessToken).exp * 1000 <= Date.now();
}

/** The user's highest role at sign-in. It only shapes the first screen until memberships load. */
export function getTokenRole(accessToken: string): Role | null {
  return jwtDecode<TokenClaims>(accessToken).role;
}
