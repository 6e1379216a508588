const project = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app', '<rootDir>/src'],
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
    clearMocks: true,
});

export default {
    projects: [project('ios'), project('android')],
    testTimeout: 120_000,
    // Jest would leave one of two cores idle, and each worker holds a whole app in memory.
    maxWorkers: 2,
};
