import type { Member } from '../../domain/entities';

/** The display name or, for a parent who has none, the local part of the email. */
export function getParentName({ displayName, email }: Pick<Member, 'displayName' | 'email'>): string {
  return displayName || email.replace(/@.*/, '');
}
