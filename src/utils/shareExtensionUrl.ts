/** Matches "<scheme>://dataUrl=<key>#<type>", with which the iOS share extension opens the app. */
export function isShareExtensionUrl(url: string): boolean {
  return /^[^:]+:\/\/dataUrl=[^#]*#(media|file|weburl|text)$/.test(url);
}
