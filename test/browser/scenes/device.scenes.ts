import { calendarStrings } from '@/constants/strings/calendar';
import { commonStrings } from '@/constants/strings/common';
import { ideaStrings } from '@/constants/strings/ideas';
import { shareInStrings } from '@/constants/strings/shareIn';
import type { DeviceStandIns } from '@dev/device/createDeviceStandIns';
import { buildIdea } from '@test/builders';

import { defineScene } from '../defineScene';
import type { Preview } from '../fixtures';

const idea = buildIdea({
  title: 'Get the boiler repaired',
  note: 'Landlord promised a plumber by Friday. Keep every message in case this goes to the tenants’ board.',
  urgency: 'very_urgent',
});
const IDEA_DETAIL = { records: { ideas: [idea] }, url: `/idea/${idea.id}` };

const INVOICE = { fileName: 'Plumber invoice.pdf', sizeKilobytes: 212 };
const VIDEO = { fileName: 'Leak.mov', sizeKilobytes: 900 };

function shareFiles(preview: Preview, sharedFiles: (typeof INVOICE)[], text?: string) {
  return preview.evaluate(
    ({ services }, share) => {
      const files = share.sharedFiles.map(({ fileName, sizeKilobytes }) => ({
        fileName,
        mime: null,
        bytes: new Uint8Array(sizeKilobytes * 1024),
      }));
      (services as unknown as DeviceStandIns).shareIn.simulateShare({ files, text: share.text });
    },
    { sharedFiles, text },
  );
}

defineScene('calendar-removal-offer', IDEA_DETAIL, async ({ page, preview, capture }) => {
  const strings = preview.getStrings(calendarStrings);
  const clickButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await clickButton(strings.addToCalendar);
  await capture('calendar');
  await page.getByRole('button', { name: `${strings.date}:` }).click();
  await page.getByLabel(strings.chooseDate).fill('2027-01-04');
  await clickButton(strings.add);
  await capture('calendar-past-time');
  await page.getByLabel(strings.chooseDate).fill('2027-01-13');
  await clickButton(strings.add);
  await capture('calendar-reminder');
  await preview.evaluate(({ stores }) => stores.toastStore.getState().hideToast());
  await clickButton(strings.changeReminder);
  await capture('calendar-change');
  await clickButton(preview.getStrings(commonStrings).cancel);
  await clickButton(preview.getStrings(ideaStrings).complete);
});

defineScene(
  'calendar-denied',
  {
    ...IDEA_DETAIL,
    beforeStart: (services) =>
      (services as unknown as DeviceStandIns).permissions.setStatus('calendar', 'denied'),
  },
  ({ page, preview }) =>
    page.getByRole('button', { name: preview.getStrings(calendarStrings).addToCalendar }).click(),
);

defineScene(
  'share-in-waiting',
  { sampleData: 'sample', url: '/events' },
  async ({ page, preview, capture }) => {
    const searchField = page.getByLabel(preview.getStrings(shareInStrings).search);

    await shareFiles(preview, [INVOICE]);
    await page.getByRole('radio').first().click();
    await capture('share-in');
    await searchField.fill('zebra');
    await capture('share-in-no-matches');
    await searchField.clear();
    await shareFiles(preview, [
      { fileName: 'Tenancy agreement, signed copy with all amendments.docx', sizeKilobytes: 84 },
      { fileName: 'Heating costs.xlsx', sizeKilobytes: 31 },
      { fileName: 'Meter readings.pdf', sizeKilobytes: 48 },
      { fileName: 'Voicemail.m4a', sizeKilobytes: 420 },
      { fileName: 'Building plans.pdf', sizeKilobytes: 27 * 1024 },
      VIDEO,
    ]);
    await capture('share-in-several');
    await page.goBack();
  },
);

defineScene('share-in-discard', {}, async ({ page, preview, capture }) => {
  await shareFiles(preview, [VIDEO], 'The leak under the boiler');
  await capture('share-in-refused');
  await shareFiles(preview, [INVOICE], 'Here is the invoice for Tuesday. Please pay in 14 days.');
  await capture('share-in-no-entries');
  await page.getByRole('button', { name: preview.getStrings(commonStrings).cancel }).click();
});

defineScene(
  'share-in-copying',
  {
    beforeStart: (services) => {
      services.files.copy = () => new Promise(() => {});
    },
  },
  ({ preview }) => shareFiles(preview, [INVOICE]),
);
