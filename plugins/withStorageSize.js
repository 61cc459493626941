const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, about 2,000 condors. The cap reserves no space, so it can be generous. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '1024' }];
    return gradle;
  });
