function loadConfig(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { ...process.env, ...environment });
  jest.resetModules();
  return jest.requireActual('../../app.config').default;
}

afterEach(() => jest.restoreAllMocks());

test.each(['http://api.example.com', ''])('a production build refuses the API address "%s"', (apiUrl) => {
  expect(() => loadConfig({ APP_VARIANT: 'production', API_URL: apiUrl })).toThrow(
    'API_URL must be an https address',
  );
});

test('a build without a variant cannot replace the production app', () => {
  expect(loadConfig({ APP_VARIANT: '' }).ios.bundleIdentifier).toBe('app.seaward.mobile.dev');
});
