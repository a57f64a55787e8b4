import * as Linking from 'expo-linking';
import {
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
  type ShareIntentFile,
} from 'expo-share-intent';
import { Platform } from 'react-native';

import { isShareExtensionUrl } from '@/utils/shareExtensionUrl';

import type { AppStateService } from '../appState';
import type { SourceFile } from '../files';
import type { IncomingShare, ShareIn } from '../shareIn';

function getFileUri({ path }: ShareIntentFile): string {
  // On Android the library prefixes an unescaped path, which a "#" or "?" in the name would end.
  const unescapedPath = Platform.OS === 'android' ? path.replace(/^file:\/\//, '') : path;
  return unescapedPath.startsWith('/')
    ? `file://${unescapedPath.split('/').map(encodeURIComponent).join('/')}`
    : path;
}

function parseShare(value: string): IncomingShare {
  const { text, files, meta, webUrl } = parseShareIntent(value, {});
  const sourceFiles = (files ?? []).map((file): SourceFile => ({
    uri: getFileUri(file),
    fileName: file.fileName,
    mime: file.mimeType,
  }));
  // Browsers send a page's title apart from its link.
  const hasSeparateTitle = Boolean(meta?.title) && webUrl !== null && text === webUrl;
  return {
    text: hasSeparateTitle ? `${meta?.title}\n${text}` : (text ?? null),
    files: sourceFiles,
  };
}

/** Uses the module directly, because the library's hook holds only the latest share. */
export function createExpoShareIn(appState: AppStateService): ShareIn {
  return {
    subscribe({ onShare, onError }) {
      const shareModule = ShareIntentModule;
      if (!shareModule) {
        throw new Error('The native module ExpoShareIntentModule is not linked');
      }

      /** Makes the module emit "onChange" if it holds a share. */
      const requestShare = (url: string | null): void => {
        if (Platform.OS === 'android') {
          // Android holds the intent that created the activity, and emits later ones by itself.
          shareModule.getShareIntent('');
        } else if (url !== null && isShareExtensionUrl(url)) {
          shareModule.getShareIntent(url);
        }
      };

      const subscriptions = [
        shareModule.addListener('onChange', ({ value }) => {
          // Otherwise the next `getShareIntent` call delivers the same share again.
          shareModule.clearShareIntent(getShareExtensionKey());
          onShare(parseShare(value));
        }),
        shareModule.addListener('onError', ({ value }) => onError(new Error(value))),
        Linking.addEventListener('url', ({ url }) => requestShare(url)),
      ];
      // Android can create a new activity for a share while the JavaScript runtime keeps running.
      const unsubscribeFromAppState = appState.subscribe((isInForeground) => {
        if (isInForeground) {
          requestShare(null);
        }
      });
      requestShare(Linking.getLinkingURL());

      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        unsubscribeFromAppState();
      };
    },
  };
}
