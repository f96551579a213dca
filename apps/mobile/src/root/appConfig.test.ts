function loadAppConfig(apiBaseUrl: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, API_BASE_URL: apiBaseUrl });
  jest.resetModules();
  return jest.requireActual('../../app.config').default;
}

it('fails without API_BASE_URL', () => {
  expect(() => loadAppConfig(undefined)).toThrow('API_BASE_URL is not set');
});

it('fails for an API_BASE_URL without a scheme', () => {
  expect(() => loadAppConfig('api.example.com')).toThrow('API_BASE_URL must start with https://');
});

it('removes the trailing slash of API_BASE_URL', () => {
  expect(loadAppConfig('https://api.example.com/').extra.apiBaseUrl).toBe(
    'https://api.example.com',
  );
});
