export const TEST_LOGINS = { demo: 'demo@example.com', empty: 'empty@example.com' };
