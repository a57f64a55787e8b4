import { createFakeCoreServices } from '@test/fakes/coreServices';
import { FakeLocale } from '@test/fakes/interfaceServices';

import { createSettingsStore, selectLanguage } from './settingsStore';

function createServices(languageTags = ['en-GB']) {
  const locale = new FakeLocale();
  locale.deviceLocale = { ...locale.deviceLocale, languageTags };
  return { ...createFakeCoreServices(), locale };
}

test.each([
  [['de-AT', 'en-GB'], 'de'],
  [['fr-CH', 'de-CH'], 'de'],
  [['ja-JP'], 'en'],
])('resolves the device languages %j to %s', (languageTags, expectedLanguage) => {
  const store = createSettingsStore(createServices(languageTags));

  expect(selectLanguage(store.getState())).toBe(expectedLanguage);
});

test('follows a change of the device language', () => {
  const services = createServices();
  const store = createSettingsStore(services);
  services.locale.deviceLocale = { ...services.locale.deviceLocale, languageTags: ['de-DE'] };

  store.getState().refreshDeviceLocale();

  expect(selectLanguage(store.getState())).toBe('de');
});

test('ignores an unknown stored value and loads the other setting', async () => {
  const services = createServices();
  services.storage.getContents('device').set('appearance', 'sepia').set('language', 'de');
  const store = createSettingsStore(services);

  await store.getState().loadSettings();

  expect(store.getState()).toMatchObject({ appearance: 'system', language: 'de' });
});

test('keeps the previous setting when storing fails', async () => {
  const services = createServices();
  const store = createSettingsStore(services);
  services.storage.failWrites();

  await expect(store.getState().updateSettings({ appearance: 'dark' })).rejects.toThrow();

  expect(store.getState().appearance).toBe('system');
});
