export const SEED_PASSWORD = 'tallyberry-demo';
export const OWNER_EMAIL = 'alex@tallyberry.test';
export const COPARENT_EMAIL = 'jo@tallyberry.test';
