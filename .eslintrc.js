module.exports = {
  root: true,
  extends: '@react-native',
  overrides: [
    {
      files: ['test/**'],
      env: { jest: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
