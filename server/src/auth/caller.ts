import type { UserRole } from './auth.schemas.js';

/** The user who made a request, and the session that they made it with. */
export interface Caller {
  id: string;
  fullName: string;
  role: UserRole;
  tokenHash: string;
}
