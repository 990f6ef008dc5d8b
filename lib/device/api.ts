import axios from 'axios';

import type { DeviceServices } from './services';

/** Throws unless `apiUrl` is an HTTPS address. A development build also accepts HTTP. */
export function createApiSettings(
  apiUrl: string | undefined,
  isReleaseBuild: boolean,
): DeviceServices['api'] {
  const allowedSchemes = isReleaseBuild ? ['https://'] : ['https://', 'http://'];

  if (apiUrl === undefined || !allowedSchemes.some((scheme) => apiUrl.startsWith(scheme))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with ${allowedSchemes.join(' or ')}, received ${apiUrl}`,
    );
  }

  // Expo's fetch neither reads a file part from its URI nor reports upload progress.
  return { baseUrl: apiUrl.replace(/\/+$/, ''), adapter: axios.getAdapter('xhr') };
}
