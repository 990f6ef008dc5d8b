import { convertRequestError } from './api-error';

it('does not take a 401 from a captive portal for a rejected token', () => {
  const response = { status: 401, data: '<html>Wi-Fi</html>' };

  const error = convertRequestError({ isAxiosError: true, response });

  expect(error.kind).toBe('invalid_response');
});
