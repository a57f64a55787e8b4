import * as Linking from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { isShareExtensionUrl } from '@/utils/shareExtensionUrl';

import type { AppStateService } from '../appState';
import type { SourceFile } from '../files';
import type { IncomingShare, ShareIn } from '../shareIn';

/** The "onChange" value on Android, where the library declares the JSON string of iOS. */
interface AndroidShare {
  files?: { contentUri: string; filePath?: string | null }[] | null;
}

const ANDROID_COPY_DIRECTORY = '/cache/expo-share-intent/';

/** Android's module reports a failed copy, and then delivers the file with its content URI. */
const ANDROID_COPY_ERROR_PREFIX = 'cannot retreive absoluteFilePath';

/** Escapes `path`, which a "#" or "?" in a file name would otherwise end. */
function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** For a cloud drive's document, `filePath` is only the path of `contentUri`, and names no file. */
function listAndroidUris({ files }: AndroidShare): string[] {
  return (files ?? []).map(({ contentUri, filePath }) =>
    filePath?.includes(ANDROID_COPY_DIRECTORY) ? toFileUri(filePath) : contentUri,
  );
}

function parseShare(value: string | AndroidShare): IncomingShare {
  const { text, files, meta, webUrl } = parseShareIntent(value as string, {});
  const androidUris = typeof value === 'string' ? [] : listAndroidUris(value);
  const sourceFiles = (files ?? []).map(({ path, fileName, mimeType }, index): SourceFile => ({
    uri: androidUris[index] ?? (path.startsWith('/') ? toFileUri(path) : path),
    fileName,
    mime: mimeType,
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
        shareModule.addListener('onError', ({ value }) => {
          if (!value.startsWith(ANDROID_COPY_ERROR_PREFIX)) {
            onError(new Error(value));
          }
        }),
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
