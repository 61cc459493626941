export const SESSION_KEY = 'tickquill.session';

/** Browser tests set this key, so that one exported bundle works with an API on any port. */
export const API_URL_KEY = 'tickquill.apiUrl';
