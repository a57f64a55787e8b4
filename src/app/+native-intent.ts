import type { NativeIntent } from 'expo-router';

import { isShareExtensionUrl } from '@/utils/shareExtensionUrl';

/** The path of the redirect from Google sign-in, which expo-auth-session consumes. */
const OAUTH_REDIRECT = /^[^:]+:\/+oauthredirect\b/;

/** Keeps the last value of each parameter, since the router passes a repeated one as an array. */
function removeRepeatedParams(url: string): string {
  return url.replace(/\?[^#]*/, (query) => {
    const params = Object.fromEntries(new URLSearchParams(query));
    return `?${new URLSearchParams(params)}`;
  });
}

/** Keeps URLs that are no routes from navigating, so an open screen and its draft stay in place. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  if (isShareExtensionUrl(path) || OAUTH_REDIRECT.test(path)) {
    return initial ? '/' : null;
  }
  return removeRepeatedParams(path);
};
