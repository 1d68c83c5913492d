module.exports = {
  name: 'Tendfold',
  slug: 'tendfold',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  platforms: ['ios', 'android'],
};
