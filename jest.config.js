const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

const unit = {
  displayName: 'unit',
  testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/support/unitEnvironment.js',
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
  moduleNameMapper,
};

module.exports = { projects: [unit] };
