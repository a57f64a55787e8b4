import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { FakeAppState } from '@dev/device/fakeAppState';
import type { FakeNativeEmitter } from '@test/fakes/fakeNativeEmitter';

import type { IncomingShare } from '../shareIn';
import { createExpoShareIn } from './expoShareIn';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
// Only the native module is replaced, so the library's own parser runs.
jest.mock('expo-share-intent', () => {
  const { FakeNativeEmitter: Emitter } = jest.requireActual('@test/fakes/fakeNativeEmitter');
  return {
    parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
    getShareExtensionKey: () => 'braindumpnotesShareKey',
    ShareIntentModule: Object.assign(new Emitter(), {
      getShareIntent: jest.fn(),
      clearShareIntent: jest.fn(),
    }),
  };
});

const EXTENSION_URL = 'braindumpnotes://dataUrl=braindumpnotesShareKey?nonce=1F#file';

const nativeModule = ShareIntentModule!;
const emitter = nativeModule as unknown as FakeNativeEmitter;
const onError = jest.fn();
let shares: IncomingShare[];
let unsubscribe: (() => void) | undefined;

function subscribeToShares(platform: 'android' | 'ios', initialUrl: string | null = null) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(Linking.getLinkingURL).mockReturnValue(initialUrl);
  jest.mocked(Linking.addEventListener).mockReturnValue({ remove() {} } as never);
  unsubscribe = createExpoShareIn(new FakeAppState()).subscribe({
    onShare: (share) => shares.push(share),
    onError,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  shares = [];
});

afterEach(() => unsubscribe?.());

describe('on Android', () => {
  it('receives the intent that launched the app', () => {
    jest.mocked(nativeModule.getShareIntent).mockImplementationOnce(() => {
      emitter.emit('onChange', { value: { text: 'Call the vet', type: 'text' } });
      return '';
    });

    subscribeToShares('android');

    expect(shares).toEqual([{ text: 'Call the vet', files: [] }]);
  });

  it('escapes the path of a file', () => {
    subscribeToShares('android');
    const filePath = '/cache/expo-share-intent/1/Flat #2 100%.pdf';
    const file = { contentUri: 'content://a/1', filePath };

    emitter.emit('onChange', { value: { files: [file] } });

    expect(shares[0]?.files[0]?.uri).toBe(
      'file:///cache/expo-share-intent/1/Flat%20%232%20100%25.pdf',
    );
  });

  it("reads a cloud drive's document through its content URI", () => {
    subscribeToShares('android');
    const file = { contentUri: 'content://drive/document/doc%3D1', filePath: '/document/doc=1' };

    emitter.emit('onChange', { value: { files: [file] } });

    expect(shares[0]?.files[0]?.uri).toBe(file.contentUri);
  });

  it.each([
    ['cannot retreive absoluteFilePath for content://a/1: denied', 0],
    ['No content found for sharing: android.intent.action.SEND', 1],
  ])('reports the error "%s" %i times', (message, expectedCount) => {
    subscribeToShares('android');

    emitter.emit('onError', { value: message });

    expect(onError).toHaveBeenCalledTimes(expectedCount);
  });

  it('keeps the content URI of a file that the module could not copy', () => {
    subscribeToShares('android');

    emitter.emit('onChange', { value: { files: [{ contentUri: 'content://a/b%3A1' }] } });

    expect(shares[0]?.files).toEqual([
      { uri: 'content://a/b%3A1', fileName: null, mime: 'application/octet-stream' },
    ]);
  });

  it("puts a page's title above its link", () => {
    subscribeToShares('android');

    emitter.emit('onChange', {
      value: { text: 'https://example.com/a', meta: { title: 'Trains' } },
    });

    expect(shares[0]?.text).toBe('Trains\nhttps://example.com/a');
  });
});

describe('on iOS', () => {
  it('reads the share of the URL that launched the app', () => {
    subscribeToShares('ios', EXTENSION_URL);

    expect(nativeModule.getShareIntent).toHaveBeenCalledWith(EXTENSION_URL);
  });

  it('reads the share of a URL that arrives later', () => {
    subscribeToShares('ios');

    jest.mocked(Linking.addEventListener).mock.calls[0]?.[1]({ url: EXTENSION_URL });

    expect(nativeModule.getShareIntent).toHaveBeenCalledWith(EXTENSION_URL);
  });

  it('ignores other URLs', () => {
    subscribeToShares('ios', 'braindumpnotes://idea/1');

    expect(nativeModule.getShareIntent).not.toHaveBeenCalled();
  });

  it('does not escape a file URL twice', () => {
    subscribeToShares('ios');
    const path = 'file:///private/var/group/Flat%20%232.pdf';

    emitter.emit('onChange', { value: JSON.stringify({ files: [{ path }] }) });

    expect(shares[0]?.files[0]?.uri).toBe(path);
  });

  it('clears a delivered share from the app group', () => {
    subscribeToShares('ios');

    emitter.emit('onChange', { value: JSON.stringify({ text: 'Call the vet' }) });

    expect(nativeModule.clearShareIntent).toHaveBeenCalledWith('braindumpnotesShareKey');
  });
});

describe('redirectSystemPath', () => {
  it.each([
    [EXTENSION_URL, true, '/'],
    [EXTENSION_URL, false, null],
    ['com.braindumpnotes.app:/oauthredirect?code=1', false, null],
    ['braindumpnotes://idea/1', false, 'braindumpnotes://idea/1'],
    ['braindumpnotes://idea-editor?text=a&text=b', false, 'braindumpnotes://idea-editor?text=b'],
  ])('maps %s (initial: %s) to %s', (path, initial, expectedPath) => {
    expect(redirectSystemPath?.({ path, initial })).toBe(expectedPath);
  });
});
