/** Every file under app/, gathered by the bundler. */
export const routes = require.context('../app');
